import type { Play } from "@blackjack/rules";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { useAppDispatch } from "@/state/hooks";
import { playMove, unsplit } from "@/state/table/handThunks";
import type { RoundView } from "@/state/table/roundView";
import { RADIUS, TARGET } from "@/theme/tokens";
import { styleEach, themed, useSkin } from "@/theme/useSkin";
import { PLAY_TONES } from "../../common/tones";
import { useMetrics } from "../metrics";
import { useRound, useRoundId } from "../roundContext";
import { DOUBLED } from "../totalText";

function MoveButton({
  label,
  note,
  icon,
  litBy,
  marked,
  ...rest
}: Omit<ComponentProps<typeof QuickTap>, "children"> & {
  label?: string;
  note?: string | false;
  icon?: IconName;
  /** The advice that this button is the next step of. */
  litBy: Play | false;
  marked?: boolean;
}) {
  const styles = useStyles();
  const skin = useSkin();
  const { roomy } = useMetrics();
  const tone = litBy && !rest.disabled && PLAY_TONES[litBy];
  const ink = {
    color: tone ? skin.onLit : skin.tones[marked ? "gold" : "neutral"].ink,
  };
  return (
    <QuickTap
      {...rest}
      style={[
        styles.button,
        roomy && styles.roomy,
        marked && styles.marked,
        tone && styles[tone],
      ]}
    >
      <View>
        {label && (
          <Txt
            variant={roomy && label.length < 10 ? "smallStrong" : "fineStrong"}
            centered
            style={ink}
          >
            {label}
          </Txt>
        )}
        {note && (
          <Txt variant="fine" centered style={ink}>
            {note}
          </Txt>
        )}
      </View>
      {icon && <Icon name={icon} size={label ? 16 : 22} color={ink.color} />}
    </QuickTap>
  );
}

const shownPlay = ({ advice, standing, round }: RoundView) =>
  round.result === null &&
  standing.state === "playing" &&
  advice.state === "play" &&
  advice.play;

/** Each keeps its place, and takes the advice's tone when it is the thing to tap. */
export function MoveButtons({ several }: { several: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roundId = useRoundId();
  const { roomy, keyGap } = useMetrics();
  const controls = useRound((view) => view.controls);
  const play = useRound(shownPlay);
  const make = (kind: "split" | "double" | "toNextHand") =>
    dispatch(playMove(roundId, { kind }));
  return (
    <View style={[styles.buttons, { gap: keyGap }]}>
      {(several || controls.hasNextHand) && (
        <MoveButton
          testID="next-hand"
          anchor="toNextHand"
          aria-label={t("table.toNextHand")}
          label={roomy && several ? t("table.toNextHand") : undefined}
          icon="arrow-right"
          litBy={(play === "stand" || play === "surrender") && play}
          disabled={!controls.hasNextHand}
          onTap={() => make("toNextHand")}
        />
      )}
      <MoveButton
        testID={controls.canUnsplit ? "unsplit" : "split"}
        anchor="split"
        label={t(controls.canUnsplit ? "table.unsplit" : "table.split")}
        litBy={play === "split" && play}
        disabled={!controls.canSplit && !controls.canUnsplit}
        onTap={() =>
          controls.canUnsplit ? dispatch(unsplit(roundId)) : make("split")
        }
      />
      <MoveButton
        testID="double"
        anchor="double"
        role="switch"
        aria-checked={controls.doubled}
        label={t("table.double")}
        note={
          controls.doubleMeans === null
            ? controls.doubled && DOUBLED
            : t("row.hand", { number: controls.doubleMeans + 1 })
        }
        litBy={play === "double" && play}
        marked={controls.doubled}
        disabled={!controls.canDouble}
        onTap={() => make("double")}
      />
    </View>
  );
}

const useStyles = themed((skin) => ({
  buttons: { flexDirection: "row", alignSelf: "flex-start" },
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: skin.outline,
  },
  roomy: { minWidth: 56, paddingHorizontal: 9, gap: 3 },
  marked: {
    borderColor: skin.tones.gold.ink,
    backgroundColor: skin.tones.gold.tint,
  },
  ...styleEach(skin.lit, (fill) => ({
    borderColor: skin.dark ? fill : skin.onLit,
    backgroundColor: fill,
  })),
}));
