import { useLayoutEffect, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 400;
const SIZE = 56;

type Press = { x: number; y: number; at: number };

let lastPress: Press | null = null;
let raise: ((press: Press) => void) | null = null;

export function notePress(event: GestureResponderEvent | undefined) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastPress =
    pageX && pageY ? { x: pageX, y: pageY, at: performance.now() } : null;
}

const timeLeft = ({ at }: Press) => at + DOUBLE_TAP_MS - performance.now();

function shieldLastPress() {
  if (lastPress && timeLeft(lastPress) > 0) raise?.(lastPress);
}

/** For what appears or goes away under a finger: the second half of a double tap then hits nothing. */
export function useStrayTapGuard() {
  useLayoutEffect(() => {
    shieldLastPress();
    return shieldLastPress;
  }, []);
}

/** Covers only the spot that was just pressed, so every other key is live at once. */
export function StrayTapGuard() {
  const [press, setPress] = useState<Press | null>(null);
  useLayoutEffect(() => {
    raise = setPress;
    const timer = press && setTimeout(setPress, timeLeft(press), null);
    return () => {
      raise = null;
      if (timer) clearTimeout(timer);
    };
  }, [press]);
  if (!press) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[
        styles.shield,
        { left: press.x - SIZE / 2, top: press.y - SIZE / 2 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: SIZE, height: SIZE },
});
