import { createContext, useRef, useState } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { SPACE } from "@/theme/tokens";
import type { Bounds } from "./fingers";

type Viewport = {
  bounds(): Bounds | undefined;
  /** Scrolls just far enough to show this part of the screen. */
  reveal(part: Bounds): void;
};

export const ViewportContext = createContext<Viewport | null>(null);

/** Scrolls the quick taps inside it, where they don't fit. */
export function QuickTapScroller(
  props: Pick<
    ScrollViewProps,
    "children" | "style" | "contentContainerStyle" | "testID" | "onLayout"
  >,
) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [viewport] = useState<Viewport>(() => {
    const bounds = () =>
      scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    return {
      bounds,
      reveal({ top, bottom }) {
        const shown = bounds();
        if (!shown) return;
        const above = Math.min(0, top - SPACE.s - shown.top);
        const below = Math.max(0, bottom + SPACE.s - shown.bottom);
        scroller.current?.scrollTo({
          y: offset.current + (above || below),
          animated: false,
        });
      },
    };
  });
  return (
    <ViewportContext value={viewport}>
      <ScrollView
        {...props}
        ref={scroller}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
      />
    </ViewportContext>
  );
}
