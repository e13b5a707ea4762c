import { useAppDispatch } from "@/state/hooks";
import { answerQuestion } from "@/state/table/handThunks";
import { RoundContext, useRound } from "../roundContext";
import type { OpenSheet, TableLinks } from "../sheets/TableSheet";
import { useSave } from "../useSave";
import { AdvicePanel } from "./AdvicePanel";
import { BustPanel } from "./BustPanel";
import { NewDealPanel } from "./NewDealPanel";
import { OutcomePanel } from "./OutcomePanel";
import { QuestionPanel } from "./QuestionPanel";
import { RoundResult } from "./RoundResult";

/** Where the open round stands. The last round's result stays until the next card. */
export function Panels({
  links,
  open,
  sample,
  onNewShoe,
}: {
  links: TableLinks;
  open: (sheet: OpenSheet) => void;
  sample: boolean;
  onNewShoe: () => void;
}) {
  const dispatch = useAppDispatch();
  const standing = useRound((view) => view.standing);
  const { roundId, savedId, asked } = useRound(
    ({ round, cards, previous, standing, deal }) => ({
      roundId: round.id,
      savedId: cards.length === 0 ? previous?.id : undefined,
      asked: standing.state === "asking" && deal,
    }),
  );
  const onChart = () => open({ kind: "chart" });
  const save = useSave(open);

  switch (standing.state) {
    case "decided":
      return (
        <OutcomePanel standing={standing} onSave={save} onChart={onChart} />
      );
    case "asking":
      return (
        asked && (
          <QuestionPanel
            deal={asked}
            question={standing.question}
            onAnswer={(yes) =>
              dispatch(answerQuestion(roundId, standing.question, yes))
            }
            onChart={onChart}
          />
        )
      );
    case "secondDeal":
      return (
        <NewDealPanel
          key={standing.first.id}
          first={standing.first}
          onSave={save}
          onAskShuffle={onNewShoe}
          onAskResult={() =>
            open({ kind: "result", roundId, secondDeal: standing.first })
          }
          onChart={onChart}
        />
      );
    case "playing":
      return (
        <>
          {savedId ? (
            <RoundContext value={savedId}>
              <RoundResult
                beside={["wide"]}
                onPress={() => links.round(savedId)}
                onChart={onChart}
              />
            </RoundContext>
          ) : (
            <AdvicePanel onChart={onChart} />
          )}
          <BustPanel sample={sample} onUnlock={links.paywall} />
        </>
      );
  }
}
