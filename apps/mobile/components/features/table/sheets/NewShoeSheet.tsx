import { cardsOfHand, FULL_CREDITS, ranksOf } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { FormError } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Tile } from "@/components/ui/Tile";
import { Txt } from "@/components/ui/Txt";
import { useFormats } from "@/i18n/LanguageProvider";
import { selectEntitlement } from "@/state/entitlement/selectors";
import { useVip } from "@/state/entitlement/useVip";
import { useAppSelector } from "@/state/hooks";
import type { Attempt } from "@/state/records/commit";
import { type RefusedCard, shuffleBefore } from "@/state/table/refusedCards";
import {
  removeShuffle,
  shuffleAfterRound,
  startShoeAt,
  startShoeWithDeal,
} from "@/state/table/shoeThunks";
import { RewardedAdButton } from "../../ads/RewardedAdButton";
import { CardFaces } from "../../common/CardFaces";
import { useFailure } from "../../common/useFailure";
import { RoundContext, useAttempt, useRound } from "../roundContext";
import { useEndingWords } from "../useEndingWords";
import { WaitingCards } from "./WaitingCards";

const LATEST_ROUNDS = 12;

function EarlierRound({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const wordsFor = useEndingWords();
  const { round, deal } = useRound((view) => view);
  const { number, result, payout, createdAt } = round;
  return (
    result && (
      <Tile
        testID="shoe-round"
        title={`${t("common.round", { number })} `}
        detail={`${formats.time(createdAt)} · ${wordsFor({ result, payout, deal }).headline}`}
        onPress={onPress}
      >
        <CardFaces ranks={ranksOf(cardsOfHand(deal, 0))} />
      </Tile>
    )
  );
}

/** A shuffle is the one time that the player has a moment for an ad. */
function Refill() {
  const { t } = useTranslation();
  const vip = useVip();
  const credits = useAppSelector((state) => selectEntitlement(state).credits);
  const [failure, showFailure] = useFailure();
  if (vip || credits === FULL_CREDITS) return null;
  return (
    <>
      <FormError text={failure} />
      <Txt variant="fine" ink="muted" centered>
        {t("finish.creditNote", { credits })}
      </Txt>
      <RewardedAdButton testID="watch-ad" showFailure={showFailure} />
    </>
  );
}

/** `refused` cards are waiting for the shuffle to be placed. */
export function NewShoeSheet({
  refused,
  onPlaced,
  onClose,
}: {
  refused: readonly RefusedCard[];
  onPlaced: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { cards, round, standing, shoeRounds, shoeBefore } = useRound(
    (view) => view,
  );
  const mending = refused.length > 0;
  const firstRefused = refused.find(({ roundId }) => roundId === round.id);
  // A refusal rules out a shuffle after its own deal.
  const dealt =
    cards.length > 0 &&
    (!mending ||
      (refused.every(({ afterRound }) => afterRound) &&
        standing.state !== "secondDeal"));
  const placing = (otherwise: Attempt) =>
    firstRefused ? shuffleBefore(firstRefused) : otherwise;
  const earlier = shoeRounds.slice(1, -1).slice(-LATEST_ROUNDS).reverse();

  function choose(change: Attempt) {
    if (!attempt(change)) return;
    onPlaced();
    onClose();
  }

  return (
    <Sheet
      title={t("shoe.newTitle")}
      onClose={onClose}
      footer={
        dealt ? (
          <>
            {round.shuffleAfter > 0 && (
              <Button
                testID="keep-shoe"
                label={t("shoe.keepShoe")}
                onPress={() => choose(shuffleAfterRound(false))}
              />
            )}
            <Button
              testID="shoe-from-now"
              label={t("shoe.fromNewShoe")}
              onPress={() => choose(startShoeWithDeal())}
            />
            <Button
              testID="confirm"
              look="main"
              label={t("shoe.afterRound")}
              onPress={() => choose(placing(shuffleAfterRound(true)))}
            />
          </>
        ) : (
          <>
            {!mending && <Refill />}
            <Button
              testID="confirm"
              look="main"
              label={t(mending ? "shoe.fromNewShoe" : "table.newShoe")}
              onPress={() => choose(placing(startShoeWithDeal()))}
            />
          </>
        )
      }
    >
      {mending ? (
        <WaitingCards cards={refused} />
      ) : (
        <Txt>{t(dealt ? "shoe.newWithCards" : "shoe.newBody")}</Txt>
      )}
      {earlier.length > 0 && (
        <Txt variant="small" ink="muted">
          {t("shoe.earlier")}
        </Txt>
      )}
      {earlier.map(({ id }) => (
        <RoundContext key={id} value={id}>
          <EarlierRound onPress={() => choose(startShoeAt(id))} />
        </RoundContext>
      ))}
      {shoeBefore && !mending && (
        <Tile
          testID="remove-shuffle"
          title={t("shoe.removeLast")}
          detail={t("shoe.backTo", { number: shoeBefore.index })}
          onPress={() => choose(removeShuffle(round.id))}
        />
      )}
    </Sheet>
  );
}
