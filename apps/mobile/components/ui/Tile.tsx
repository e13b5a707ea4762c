import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TARGET, type ToneName } from "@/theme/tokens";
import { useSkin } from "@/theme/useSkin";
import { Icon, type IconName } from "./Icon";
import { layout, usePanelStyles, useTints } from "./Panel";
import { Txt } from "./Txt";
import { Touch, type TouchProps } from "./tap/Touch";

export function IconTile({ icon, tone }: { icon: IconName; tone: ToneName }) {
  const { tones } = useSkin();
  return (
    <View style={[styles.square, useTints()[tone]]}>
      <Icon name={icon} color={tones[tone].ink} />
    </View>
  );
}

/** A row that leads somewhere. Its children replace the arrow. */
export function Tile({
  title,
  detail,
  icon,
  tone = "purple",
  children,
  style,
  ...rest
}: TouchProps & {
  title: string;
  detail?: ReactNode;
  icon?: IconName;
  tone?: ToneName;
}) {
  const { muted } = useSkin();
  return (
    <Touch {...rest} style={[usePanelStyles().panel, styles.tile, style]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <Txt variant="strong">{title}</Txt>
        {typeof detail === "string" ? (
          <Txt variant="small" ink="muted">
            {detail}
          </Txt>
        ) : (
          detail
        )}
      </View>
      {children ?? <Icon name="chevron-right" color={muted} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    minHeight: 52,
  },
  square: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.field,
    alignItems: "center",
    justifyContent: "center",
  },
});
