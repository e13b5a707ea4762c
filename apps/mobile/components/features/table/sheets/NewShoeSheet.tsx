import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Txt } from "@/components/ui/Txt";
import { useAppDispatch } from "@/state/hooks";
import type { Thunk } from "@/state/makeStore";
import { OPEN_ROUND } from "@/state/table/roundView";
import { shuffleAfterRound, startShoeAt } from "@/state/table/shoeThunks";
import { useRound } from "../roundContext";

export function NewShoeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dealt, shuffleAfter } = useRound(({ cards, round }) => ({
    dealt: cards.length > 0,
    shuffleAfter: round.shuffleAfter,
  }));
  const choose = (change: Thunk) => () => {
    dispatch(change);
    onClose();
  };
  const startNow = choose(startShoeAt(OPEN_ROUND));

  return (
    <Sheet
      title={t("shoe.newTitle")}
      onClose={onClose}
      footer={
        <>
          {shuffleAfter && (
            <Button
              testID="keep-shoe"
              label={t("shoe.keepShoe")}
              onPress={choose(shuffleAfterRound(false))}
            />
          )}
          {dealt && (
            <Button
              testID="shoe-from-now"
              label={t("shoe.fromNewShoe")}
              onPress={startNow}
            />
          )}
          <Button
            testID="confirm"
            look="main"
            label={t(dealt ? "shoe.afterRound" : "table.newShoe")}
            onPress={dealt ? choose(shuffleAfterRound(true)) : startNow}
          />
        </>
      }
    >
      <Txt>{t(dealt ? "shoe.newWithCards" : "shoe.newBody")}</Txt>
    </Sheet>
  );
}
