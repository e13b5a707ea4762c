import { createContext, useRef, useState } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { SPACE } from "@/theme/tokens";
import type { Bounds } from "./bounds";
import { fingers } from "./fingers";

/** The end of a glide may be reported before the finger that stopped it. */
const SETTLING_MS = 100;

type Viewport = {
  bounds(): Bounds | undefined;
  /** Whether it is still moving from a fling, so that a finger only stops it. */
  gliding(): boolean;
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
  const glide = useRef({ running: false, movedAt: -Infinity });
  const [viewport] = useState<Viewport>(() => {
    const bounds = () =>
      scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    return {
      bounds,
      gliding: () => performance.now() - glide.current.movedAt < SETTLING_MS,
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
          if (glide.current.running) glide.current.movedAt = performance.now();
        }}
        // iOS goes on reporting a finger that has begun to scroll.
        onScrollBeginDrag={fingers.cancelAll}
        onMomentumScrollBegin={() => {
          glide.current.running = true;
        }}
        onMomentumScrollEnd={() => {
          glide.current.running = false;
        }}
      />
    </ViewportContext>
  );
}
