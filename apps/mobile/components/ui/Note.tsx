import { StyleSheet } from "react-native";
import { RADIUS, SPACE, type ToneName } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { Icon } from "./Icon";
import { Line, layout, useTints } from "./Panel";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

export function Note({
  text,
  tone = "gold",
  testID,
}: {
  text: string;
  tone?: ToneName;
  testID?: string;
}) {
  const { tones } = useSkin();
  useAnnouncement(text);
  return (
    <Line role="alert" style={[styles.note, useTints()[tone]]}>
      <Icon
        name={tone === "green" ? "check" : "alert-circle"}
        size={18}
        color={tones[tone].ink}
      />
      <Txt testID={testID} variant="small" ink={tone} style={layout.fill}>
        {text}
      </Txt>
    </Line>
  );
}

export function FormError({ text }: { text: string | null | undefined }) {
  return text ? <Note text={text} tone="red" testID="form-error" /> : null;
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: 12,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
  },
});
