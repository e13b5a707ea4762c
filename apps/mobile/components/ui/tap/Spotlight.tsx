import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";

export type Spot = {
  /** The testID of the one control that may be used. */
  target: string | undefined;
  /** Whether tapping it does its usual work, or only moves the lesson on. */
  live: boolean;
  onHit(): void;
  /** What every way back does instead. */
  onLeave(): void;
};

export const SpotContext = createContext<Spot | null>(null);

/** What a control does and shows while a lesson points at it, or at another. */
export function useSpot(testID: string | undefined, act: () => void) {
  const spot = useContext(SpotContext);
  if (!spot) return { act, ring: null };
  if (testID === "back") return { act: spot.onLeave, ring: null };
  if (!testID || spot.target !== testID) return { act: () => {}, ring: null };
  return {
    act() {
      if (spot.live) act();
      spot.onHit();
    },
    ring: <Ring />,
  };
}

function Ring() {
  return <View testID="tutorial-target" style={useStyles().ring} />;
}

const useStyles = themed((skin) => ({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.field,
    borderWidth: 3,
    borderColor: skin.tones.gold.ink,
    outlineWidth: 3,
    outlineStyle: "solid",
    outlineColor: skin.tones.gold.tint,
  },
}));
