import { View, type ViewProps } from "react-native";

/** Lays its children out in one direction, whatever lies around it. */
export function Direction({
  dir,
  style,
  ...rest
}: ViewProps & { dir: "ltr" | "rtl"; lang?: string }) {
  if (process.env.EXPO_OS === "web")
    return <View {...rest} {...{ dir }} style={style} />;
  return <View {...rest} style={[style, { direction: dir }]} />;
}
