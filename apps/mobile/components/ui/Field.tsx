import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, SPACE } from "@/theme/tokens";
import { typeStyle } from "@/theme/typography";
import { themed, useSkin } from "@/theme/useSkin";
import { Line, layout } from "./Panel";
import { Txt } from "./Txt";
import { useAnnouncement } from "./useAnnouncement";

export function Field({
  label,
  error,
  inline,
  ...rest
}: TextInputProps & {
  label: string;
  error?: string;
  inline?: boolean;
  ref?: Ref<TextInput>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const skin = useSkin();
  const Frame = inline ? Line : View;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Frame style={styles.field}>
        <Txt
          variant={inline ? "body" : "small"}
          ink={inline ? "neutral" : "muted"}
          style={inline && layout.fill}
        >
          {label}
        </Txt>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={skin.muted}
          // iOS's number pads have no Return key, and get a button with this label.
          inputAccessoryViewButtonLabel={t(
            rest.returnKeyType === "next" ? "common.next" : "common.done",
          )}
          {...rest}
          style={[
            styles.input,
            inline && styles.short,
            !!error && styles.invalid,
          ]}
        />
      </Frame>
      {error ? (
        <Txt testID="form-error" role="alert" variant="small" ink="red">
          {error}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = themed((skin) => {
  // A browser on a phone zooms in on a field whose text is under 16.
  const { fontFamily, fontSize } = typeStyle(
    { size: 19, line: 24 },
    skin.latin,
  );
  return {
    field: { gap: SPACE.xs },
    input: {
      fontFamily,
      fontSize,
      minHeight: 48,
      paddingHorizontal: 12,
      paddingTop: skin.latin ? SPACE.xs : 0,
      paddingBottom: 0,
      textAlign: skin.rightToLeft ? "right" : "left",
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: skin.outline,
      backgroundColor: skin.inset,
      color: skin.text,
    },
    short: { width: 124, textAlign: "center" },
    invalid: { borderColor: skin.tones.red.ink },
  };
});
