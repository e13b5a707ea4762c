import { ScrollView, type ScrollViewProps } from "react-native";

/** Scrolls the quick taps inside it, where they don't fit. */
export function QuickTapScroller(props: ScrollViewProps) {
  return <ScrollView alwaysBounceVertical={false} {...props} />;
}
