import { View, type ViewProps } from "react-native";
import "./slideUp.css";

const MARK: object = { dataSet: { slideUp: "" } };

/** CSS does this off the main thread, and keeps Reanimated out of the web bundle. */
export function SlideUp(props: ViewProps) {
  return <View {...props} {...MARK} />;
}
