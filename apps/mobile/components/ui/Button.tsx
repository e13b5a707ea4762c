import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { RADIUS, SPACE } from "@/theme/tokens";
import { themed, useSkin } from "@/theme/useSkin";
import { Icon, type IconName } from "./Icon";
import { type Ink, Txt } from "./Txt";
import { Touch, type TouchProps } from "./tap/Touch";

type Look = "main" | "outlined" | "soft" | "good" | "danger";

const INKS = {
  main: "onMain",
  outlined: "neutral",
  soft: "neutral",
  good: "green",
  danger: "red",
} satisfies Record<Look, Ink>;

export function Button({
  label,
  look = "outlined",
  icon,
  busy,
  style,
  ...rest
}: Omit<TouchProps, "children"> & {
  label: string;
  look?: Look;
  icon?: IconName;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useButtonStyles();
  const skin = useSkin();
  const ink = INKS[look];
  const color = ink === "onMain" ? skin.onMain : skin.tones[ink].ink;
  return (
    <Touch
      aria-busy={busy}
      {...rest}
      style={[styles.base, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Txt variant="strong" ink={ink} centered style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

export const useButtonStyles = themed((skin) => ({
  base: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.panel,
    flexDirection: "row",
    gap: SPACE.s,
    alignItems: "center",
    justifyContent: "center",
  },
  main: { backgroundColor: skin.main },
  outlined: { borderWidth: 1, borderColor: skin.outline },
  soft: { backgroundColor: skin.key },
  good: { backgroundColor: skin.tones.green.tint },
  danger: { backgroundColor: skin.tones.red.tint },
  label: { flexShrink: 1 },
}));
