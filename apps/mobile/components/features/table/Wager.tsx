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
import { sizeToFit } from "./fitText";
import { useRound } from "./roundContext";
import { SizedTxt } from "./SizedTxt";

const BALANCE_WIDTH = 76;
const CHIP_FACE = 30;

/** The bets that a change on the Table would replace. */
export const betsInForce = ({ deal, rules, session }: RoundView) =>
  areBetsClosed(deal, rules) ? nextBets(session) : deal.bets;

/** Shows with an ace up. Once the round is decided, it is beside Save. */
function InsureButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { offered, insured } = useRound(({ deal, standing }) => ({
    offered: canInsure(deal) && standing.state === "playing",
    insured: deal.insurance !== "none",
  }));
  return (
    offered && (
      <QuickTap
        testID="table-insured"
        role="switch"
        aria-checked={insured}
        onTap={() => dispatch(markInsurance(OPEN_ROUND))}
        style={[styles.insure, insured && styles.insured]}
      >
        <Txt variant="fineStrong" ink={insured ? "gold" : "neutral"} centered>
          {t(insured ? "table.insured" : "table.insure")}
        </Txt>
      </QuickTap>
    )
  );
}

export function Balance() {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const session = useRound((view) => view.session);
  const balance = formats.money(balanceOf(session));
  return (
    <View accessible style={styles.balance}>
      {session.unresolvedCount === 0 && <Label>{t("common.balance")}</Label>}
      <SizedTxt
        testID="table-balance"
        numberOfLines={2}
        style={styles.figure}
        size={sizeToFit(balance, BALANCE_WIDTH, 13, 21)}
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
                size={sizeToFit(stake, CHIP_FACE, 13, 18)}
                figure
                centered
                style={styles.onChip}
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
      <Balance />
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
  stacked: { marginStart: 9 - TARGET },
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
}));
