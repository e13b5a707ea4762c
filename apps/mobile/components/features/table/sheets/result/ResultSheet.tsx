import {
  type Card,
  cardsIn,
  isWin,
  ranksOf,
  standingOf,
} from "@blackjack/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { Line } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import type { RefusedCard } from "@/state/table/refusedCards";
import { asClaim, type Saving, saveResult } from "@/state/table/resultThunks";
import { useResultWords } from "../../../common/useResultWords";
import { BlockedWinSheet } from "../BlockedWinSheet";
import { WaitingCards } from "../WaitingCards";
import { HandLine } from "./HandLine";
import { HandSummary } from "./parts";
import { ResultButtons } from "./ResultButtons";
import { ExtraLine, InsuranceLine } from "./SideAmounts";
import { useResultForm } from "./useResultForm";

export function ResultSheet({
  secondDeal,
  missing,
  onSaved,
  onPaywall,
  onClose,
}: {
  secondDeal?: Card;
  missing: readonly RefusedCard[];
  onSaved: () => void;
  onPaywall: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const words = useResultWords();
  const vip = useVip();
  const credits = useAppSelector((state) => selectEntitlement(state).credits);
  const form = useResultForm(secondDeal);
  const [blocked, setBlocked] = useState<Saving | null>(null);
  const { round, deal, settlement } = form;
  const { hands } = settlement;
  const boxes = [...new Set(hands.map(({ box }) => box))];
  const plain =
    hands.length === 1 &&
    settlement.insurance === 0 &&
    form.extraSign === 0 &&
    deal.hands.every(({ doubledAfter }) => doubledAfter === null);

  const standing = standingOf(deal, form.rules);
  const asked =
    standing.state === "asking" &&
    (`panel.ask.${standing.question.about}` as const);
  const doubt =
    settlement.insurance === null
      ? "finish.insuranceOpen"
      : (form.savedResult ?? "unresolved") === "unresolved" && asked;

  function save(saving: Saving) {
    if (dispatch(saveResult(round.id, saving))) setBlocked(saving);
    else onSaved();
  }

  if (blocked)
    return (
      <BlockedWinSheet
        onSaveUnresolved={() => save(asClaim(blocked))}
        onPaywall={onPaywall}
        onClose={() => setBlocked(null)}
      />
    );

  return (
    <Sheet
      title={t(round.result ? "finish.correctTitle" : "finish.title", {
        number: round.number,
      })}
      edited={form.edited}
      onClose={onClose}
      footer={
        <>
          {doubt && (
            <Txt testID="result-doubt" variant="small" ink="gold" centered>
              {t(doubt)}
            </Txt>
          )}
          <ResultButtons
            form={form}
            suggests={missing.length === 0}
            onChoose={(ending) => save({ ending, secondDeal })}
          />
          {!vip && !isWin(round.result) && (
            <Txt testID="credit-note" variant="fine" ink="muted" centered>
              {t("finish.creditNote", { credits })}
            </Txt>
          )}
        </>
      }
    >
      {missing.length > 0 && <WaitingCards cards={missing} />}
      {round.claimed && (
        <Txt testID="claimed" variant="small" ink="gold">
          {words.claim(round.claimed)}
        </Txt>
      )}
      <Line>
        <HandSummary
          name={t("row.dealer")}
          cards={ranksOf(cardsIn(deal, "dealer"))}
        />
      </Line>
      {hands.map((hand) => (
        <HandLine key={hand.index} form={form} hand={hand} plain={plain} />
      ))}
      <InsuranceLine form={form} />
      {boxes.map((box, place) => (
        <Field
          key={box}
          {...form.fieldProps(`bet${box}`)}
          testID={place === 0 ? "field-stake" : `field-stake-${box + 1}`}
          label={
            boxes.length > 1
              ? t("finish.boxStake", { number: box + 1 })
              : t("finish.stake")
          }
        />
      ))}
      {!plain && (
        <Txt variant="fine" ink="muted">
          {t("finish.stakeHint")}
        </Txt>
      )}
      <ExtraLine form={form} />
    </Sheet>
  );
}
