import { isWin, type Result, unconfirmedIn } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppSelector } from "@/state/hooks";
import { useRound } from "../roundContext";

/** What the player should know before saving this result: its credit, and that the rules are unconfirmed. */
export function useSaveNotes(result: Result | null) {
  const { t } = useTranslation();
  const vip = useVip();
  const credits = useAppSelector((state) => selectEntitlement(state).credits);
  const unconfirmed = useRound(({ rules }) => unconfirmedIn(rules).length > 0);
  const cost =
    credits > 1
      ? "panel.usesCredit"
      : credits === 1
        ? "panel.lastCredit"
        : "blocked.title";
  return [
    !vip && isWin(result) && t(cost, { credits }),
    unconfirmed && t("advice.unconfirmed"),
  ];
}
