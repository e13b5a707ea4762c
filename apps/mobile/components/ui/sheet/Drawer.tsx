import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MOTION_MS } from "@/theme/tokens";
import { CLOSING_DRAG_PX, type DrawerProps } from "./props";

/** Reanimated skips these when the system asks for reduced motion. */
const ENTERING = FadeInDown.duration(MOTION_MS);
const SPRING = { damping: 24, stiffness: 260, mass: 1 };

/** A panel that slides up, and follows a finger down. */
export function Drawer({ grip, onDraggedAway, style, children }: DrawerProps) {
  const dragged = useSharedValue(0);
  // The entering animation owns the transform.
  const following = useAnimatedStyle(() => ({ top: dragged.get() }));
  const drag = Gesture.Pan()
    .withTestId("sheet-drag")
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, lifted) => {
      if (lifted && translationY > CLOSING_DRAG_PX) scheduleOnRN(onDraggedAway);
      dragged.set(withSpring(0, SPRING));
    });
  return (
    <Animated.View entering={ENTERING} style={[style, following]}>
      {/* At the app's root, this would stand between Android and every card key. */}
      <GestureHandlerRootView style={styles.grip}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{grip}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ grip: { flex: 0 } });
