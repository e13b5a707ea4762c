import { useTranslation } from "react-i18next";
import {
  opensShoe,
  removeShuffle,
  startNextShoeAt,
  startShoeAt,
} from "@/state/table/shoeThunks";
import { DockButton } from "../DockButton";
import { useAttempt, useRound, useRoundId } from "../roundContext";

const SHARE = 6;

/** Mends a shuffle at this finished round that was never recorded, was recorded late, or never happened. */
export function ShoeButtons() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const roundId = useRoundId();
  const { first, before, after } = useRound((view) => ({
    first: opensShoe(view),
    before: view.shoeBefore,
    after: view.shoeAfter,
  }));

  if (first)
    return (
      before && (
        <DockButton
          testID="remove-shuffle"
          share={SHARE}
          label={t("shoe.noShuffleHere")}
          onPress={() => attempt(removeShuffle(roundId))}
        />
      )
    );
  return (
    <>
      {after && (
        <DockButton
          testID="shoe-started-earlier"
          share={SHARE}
          label={t("shoe.startedEarlier", { number: after.index })}
          onPress={() => attempt(startNextShoeAt(roundId))}
        />
      )}
      <DockButton
        testID="shoe-started-here"
        share={SHARE}
        label={t("shoe.startedHere")}
        onPress={() => attempt(startShoeAt(roundId))}
      />
    </>
  );
}
