import { canInsure, cardsIn, type Standing } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/i18n/LanguageProvider";
import { useAppDispatch } from "@/state/hooks";
import type { Saving } from "@/state/table/resultThunks";
import { OPEN_ROUND } from "@/state/table/roundView";
import { markInsurance } from "@/state/table/stakeThunks";
import { useEndingWords } from "../useEndingWords";
import { Notice } from "./Notice";
import { PanelButton } from "./PanelButton";
import { useSaveNotes } from "./useSaveNotes";

/** The cards have decided the round, and one tap saves it. */
export function OutcomePanel({
  standing: { ending, cause, dealerTotal },
  onSave,
  onChart,
}: {
  standing: Extract<Standing, { state: "decided" }>;
  onSave: (saving: Saving) => void;
  onChart: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const wordsFor = useEndingWords();
  const notes = useSaveNotes(ending.result);
  const { deal } = ending;
  const insured = deal.insurance !== "none";
  const insurable =
    canInsure(deal) && (insured || cardsIn(deal, "me").length > 0);
  const myWord = cause === "bust" || cause === "blackjack";
  return (
    <>
      <Notice
        lead={
          myWord
            ? t(`advice.state.${cause}`)
            : t(`panel.cause.${cause}`, { total: dealerTotal })
        }
        leadID={myWord ? "advice" : undefined}
        {...wordsFor(ending)}
        testID="round-outcome"
        notes={[
          deal.extra !== 0 &&
            t("panel.withExtra", { amount: formats.change(deal.extra) }),
          ...notes,
        ]}
        beside={insurable ? ["narrow", "wide"] : ["wide"]}
        onChart={onChart}
      />
      {insurable && (
        <PanelButton
          testID="table-insured"
          share="narrow"
          role="switch"
          aria-checked={insured}
          marked={insured}
          icon={insured ? "check-square" : "square"}
          label={t("table.insured")}
          onPress={() => dispatch(markInsurance(OPEN_ROUND))}
        />
      )}
      <PanelButton
        testID="save-round"
        anchor="save"
        share="wide"
        icon="check"
        label={t("panel.save")}
        onPress={() => onSave({ ending })}
      />
    </>
  );
}
