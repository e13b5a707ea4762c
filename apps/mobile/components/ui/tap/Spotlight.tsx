import { createContext, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { ViewportContext } from "./QuickTapScroller";

/** The controls that a lesson can tell apart. A feature adds its own by augmenting this interface. */
export interface Anchors {
  back: true;
  closeSheet: true;
}
export type Anchor = keyof Anchors;

export type Spot = {
  /** The one control that may be used. */
  target: Anchor | undefined;
  /** Whether tapping it does its usual work. */
  live: boolean;
  onHit?(): void;
  /** What the top bar's Back does instead. */
  onLeave(): void;
  /** A sheet was closed with nothing chosen. */
  onSheetDismissed?(): void;
};

export const SpotContext = createContext<Spot | null>(null);

/** What a control does and shows while a lesson points at it, or at another. */
export function useSpot(anchor: Anchor | undefined, act: () => void) {
  const spot = useContext(SpotContext);
  if (!spot) return { act, ring: null };
  if (anchor === "back") return { act: spot.onLeave, ring: null };
  if (anchor === "closeSheet")
    return {
      act() {
        act();
        spot.onSheetDismissed?.();
      },
      ring: null,
    };
  if (!anchor || spot.target !== anchor) return { act: () => {}, ring: null };
  return {
    act() {
      if (spot.live) act();
      spot.onHit?.();
    },
    ring: <Ring />,
  };
}

function Ring() {
  const viewport = useContext(ViewportContext);
  const view = useRef<View>(null);
  return (
    <View
      ref={view}
      testID="tutorial-target"
      onLayout={() =>
        view.current && viewport?.reveal(view.current.getBoundingClientRect())
      }
      style={useStyles().ring}
    />
  );
}

// The line in the page's colour parts the ring from a button that is as dark or as light as it.
const useStyles = themed(({ tones, page }) => ({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    borderColor: tones.purple.ink,
    boxShadow: `inset 0 0 0 2px ${page}, 0 0 0 2px ${tones.purple.ink}, 0 0 12px 3px ${tones.purple.ink}`,
  },
}));
