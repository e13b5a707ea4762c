import { StyleSheet } from "react-native";
import { useButtonStyles } from "@/components/ui/Button";
import { useTints } from "@/components/ui/Panel";
import { Txt } from "@/components/ui/Txt";
import { Touch, type TouchProps } from "@/components/ui/tap/Touch";
import { RADIUS, TARGET } from "@/theme/tokens";
import { useCrowded } from "@/theme/useTextScale";

/** Crowded buttons go two to a line. */
export function useDockShare(share: number) {
  return {
    flexGrow: share,
    flexBasis: useCrowded() ? ("40%" as const) : 0,
  };
}

/** One of the buttons under the rows. `share` is its part of the width. */
export function DockButton({
  label,
  share,
  look = "plain",
  ...rest
}: TouchProps & {
  label: string;
  share: number;
  look?: "main" | "plain" | "marked";
}) {
  const buttons = useButtonStyles();
  const tints = useTints();
  const { fill, ink } = {
    main: { fill: [buttons.soft, buttons.outlined], ink: "neutral" as const },
    plain: { fill: buttons.outlined, ink: "neutral" as const },
    marked: { fill: tints.gold, ink: "gold" as const },
  }[look];
  const width = useDockShare(share);
  return (
    <Touch {...rest} style={[dockStyles.button, fill, width]}>
      <Txt
        variant={look === "main" ? "smallStrong" : "fineStrong"}
        ink={ink}
        centered
      >
        {label}
      </Txt>
    </Touch>
  );
}

export const dockStyles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    paddingHorizontal: 5,
    justifyContent: "center",
    borderRadius: RADIUS.panel,
  },
});
