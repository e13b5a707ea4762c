import { areBetsClosed, canInsure } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Label, Txt } from "@/components/ui/Txt";
import { QuickTap } from "@/components/ui/tap/QuickTap";
import { Touch } from "@/components/ui/tap/Touch";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppDispatch } from "@/state/hooks";
import { balanceOf } from "@/state/session/selectors";
import { nextBets } from "@/state/table/newRecords";
import { OPEN_ROUND, type RoundView } from "@/state/table/roundView";
import { markInsurance } from "@/state/table/stakeThunks";
import { RADIUS, TARGET } from "@/theme/tokens";
import { themed } from "@/theme/useSkin";
import { sizeToFit, widthInEms } from "./fitText";
import { useMetrics } from "./metrics";
import { useRound } from "./roundContext";
import { SizedTxt } from "./SizedTxt";

const BALANCE_WIDTH = 76;
const CHIP_FACE = 30;
const SMALLEST_FIGURE = 13;
/** What a chip shows of the one beneath it. */
const CHIP_EDGE = 9;
const INSURE_WIDTH = 86;
/** The dealer's total and two cards, with the line's gaps and the chip's rim. */
const LINE_TAKEN = 156;

/** The bets that a change on the Table would replace. */
export const betsInForce = ({ deal, rules, session }: RoundView) =>
  areBetsClosed(deal, rules) ? nextBets(session) : deal.bets;

/** Once the round is decided, insurance is beside Save. */
const offersInsurance = ({ deal, standing }: RoundView) =>
  canInsure(deal) && standing.state === "playing";

function InsureButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { textScale } = useMetrics();
  const { offered, insured } = useRound((view) => ({
    offered: offersInsurance(view),
    insured: view.deal.insurance !== "none",
  }));
  return (
    offered && (
      <QuickTap
        testID="table-insured"
        role="switch"
        aria-checked={insured}
        onTap={() => dispatch(markInsurance(OPEN_ROUND))}
        style={[
          styles.insure,
          { maxWidth: INSURE_WIDTH * textScale },
          insured && styles.insured,
        ]}
      >
        <Txt variant="fineStrong" ink={insured ? "gold" : "neutral"} centered>
          {t(insured ? "table.insured" : "table.insure")}
        </Txt>
      </QuickTap>
    )
  );
}

/** The width that Insure and the chips leave for the balance. */
function useRoomBesideInsure() {
  const formats = useFormats();
  const { width, crowded, textScale } = useMetrics();
  const bets = useRound((view) => offersInsurance(view) && betsInForce(view));
  if (!bets || crowded) return Infinity;
  const stake = widthInEms(formats.money(bets[0] ?? 0), true) * SMALLEST_FIGURE;
  const chips = Math.max(CHIP_FACE, stake) + CHIP_EDGE * (bets.length - 1);
  return (width - LINE_TAKEN) / textScale - INSURE_WIDTH - chips;
}

/** Rather than wrap and move the keys, it shrinks to its room, and then gives way. */
export function Balance({ room = Infinity }: { room?: number }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const session = useRound((view) => view.session);
  const balance = formats.money(balanceOf(session));
  if (widthInEms(balance, true) * SMALLEST_FIGURE > room) return null;
  return (
    <View accessible style={styles.balance}>
      {session.unresolvedCount === 0 && <Label>{t("common.balance")}</Label>}
      <SizedTxt
        testID="table-balance"
        numberOfLines={2}
        style={styles.figure}
        size={sizeToFit(
          balance,
          Math.min(room, BALANCE_WIDTH),
          SMALLEST_FIGURE,
          21,
        )}
        figure
      >
        {balance}
      </SizedTxt>
      {session.unresolvedCount > 0 && (
        <Txt
          testID="table-unresolved"
          variant="fine"
          ink="gold"
          numberOfLines={1}
        >
          {t("common.unresolved", { count: session.unresolvedCount })}
        </Txt>
      )}
    </View>
  );
}

function StakeChip({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const bets = useRound(betsInForce);
  const stake = formats.money(bets[0] ?? 0);
  return (
    <Touch
      testID="stake-chip"
      anchor="stake"
      aria-label={`${t("common.stake")} ${stake}, ${t("stake.boxCount", { count: bets.length })}`}
      onPress={onPress}
      style={styles.chips}
    >
      {[...bets.keys()].map((box) => (
        <View key={box} style={[styles.chip, box > 0 && styles.stacked]}>
          <View style={styles.rim}>
            {box === bets.length - 1 && (
              <SizedTxt
                size={sizeToFit(stake, CHIP_FACE, SMALLEST_FIGURE, 18)}
                figure
                centered
                style={[styles.onChip, stake.length > 4 && styles.long]}
              >
                {stake}
              </SizedTxt>
            )}
          </View>
        </View>
      ))}
    </Touch>
  );
}

/** The money on the felt: insurance, the balance, and a chip for each box. */
export function Wager({ onStake }: { onStake: () => void }) {
  return (
    <>
      <InsureButton />
      <Balance room={useRoomBesideInsure()} />
      <StakeChip onPress={onStake} />
    </>
  );
}

const useStyles = themed((skin) => ({
  insure: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 6,
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: skin.outline,
  },
  insured: {
    borderColor: skin.tones.gold.ink,
    backgroundColor: skin.tones.gold.tint,
  },
  balance: { flexShrink: 1, alignItems: "flex-end", paddingHorizontal: 2 },
  figure: { maxWidth: "100%" },
  chips: { flexDirection: "row" },
  chip: {
    minWidth: TARGET,
    minHeight: TARGET,
    padding: 1,
    borderRadius: TARGET,
    borderWidth: 1,
    borderColor: skin.rows.dealer.ground,
    backgroundColor: skin.chip,
  },
  stacked: { marginStart: CHIP_EDGE - TARGET },
  rim: {
    flexGrow: 1,
    paddingHorizontal: 2,
    justifyContent: "center",
    borderRadius: TARGET,
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: skin.onChip,
  },
  onChip: { color: skin.onChip },
  long: { paddingHorizontal: 3 },
}));
