import type { ViewProps } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { MOTION_MS } from "@/theme/tokens";

/** Reanimated skips this when the system asks for reduced motion. */
const ENTERING = FadeInDown.duration(MOTION_MS);

export function SlideUp(props: ViewProps) {
  return <Animated.View {...props} entering={ENTERING} />;
}
