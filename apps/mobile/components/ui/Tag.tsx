import { StyleSheet, View } from "react-native";
import { RADIUS, type ToneName } from "@/theme/tokens";
import { useTints } from "./Panel";
import { Txt } from "./Txt";

export function Tag({
  label,
  tone = "neutral",
  testID,
}: {
  label: string;
  tone?: ToneName;
  testID?: string;
}) {
  return (
    <View style={[styles.tag, useTints()[tone]]}>
      <Txt testID={testID} variant="fineStrong" ink={tone} centered>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 7,
    minHeight: 24,
    paddingVertical: 2,
    justifyContent: "center",
    borderRadius: RADIUS.card,
    flexShrink: 1,
  },
});
