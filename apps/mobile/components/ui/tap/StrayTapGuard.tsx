import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { Direction } from "../Direction";
import { strayTaps } from "./strayTaps";

/** Lies over the whole app, and takes the taps that `strayTaps` keeps off. */
export function StrayTapGuard() {
  const covered = useSyncExternalStore(strayTaps.subscribe, strayTaps.covered);
  return (
    <Direction dir="ltr" style={styles.layer}>
      {covered && (
        <View
          testID="stray-tap-guard"
          onStartShouldSetResponder={() => true}
          style={{
            left: covered.left,
            top: covered.top,
            width: covered.right - covered.left,
            height: covered.bottom - covered.top,
          }}
        />
      )}
    </Direction>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
});
