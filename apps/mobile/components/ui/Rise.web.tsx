import { View, type ViewProps } from "react-native";
import "./rise.css";

const MARK: object = { dataSet: { rise: "" } };

/** CSS does this off the main thread, and keeps Reanimated out of the web bundle. */
export function Rise(props: ViewProps) {
  return <View {...props} {...MARK} />;
}
