import { PIPS, pipsLabel } from "@blackjack/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Direction } from "@/components/ui/Direction";
import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/Panel";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Tile } from "@/components/ui/Tile";
import { Label, Txt } from "@/components/ui/Txt";
import { useAppDispatch } from "@/state/hooks";
import { changeDecks, toggleMissedCards } from "@/state/table/shoeThunks";
import { DeckChoice } from "../../common/DeckChoice";
import { useAttempt, useRound } from "../roundContext";

export function ShoeSheet({
  onRound,
  onClose,
}: {
  onRound: (roundId: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { shoe, gaps, unseen } = useRound((view) => view);
  const incomplete = gaps.length > 0;
  const missedCards = gaps.some(({ reason }) => reason === "missedCards");

  return (
    <Sheet
      title={`${t("common.shoe", { number: shoe.index })} · ${t(incomplete ? "table.incomplete" : "table.noGaps")}`}
      onClose={onClose}
      footer={
        <>
          <Tile
            testID="missed-cards"
            role="checkbox"
            aria-checked={missedCards}
            title={t("shoe.missedCards")}
            onPress={() => dispatch(toggleMissedCards())}
          >
            <Icon name={missedCards ? "check-square" : "square"} size={24} />
          </Tile>
          <Label>{t("shoe.unseen")}</Label>
          <Direction dir="ltr" style={styles.counts}>
            {PIPS.map((pips) => (
              <View key={pips} accessible style={layout.fill}>
                <Txt variant="strong" figure centered>
                  {pipsLabel(pips)}
                </Txt>
                <Txt variant="small" ink="muted" figure centered>
                  {unseen[pips]}
                </Txt>
              </View>
            ))}
          </Direction>
          <DeckChoice
            value={shoe.decks}
            onChange={(decks) => attempt(changeDecks(decks))}
          />
        </>
      }
    >
      <Txt ink="muted">
        {t(incomplete ? "shoe.whyIncomplete" : "shoe.complete")}
      </Txt>
      {gaps.map(({ round, reason }) => (
        <Tile
          key={round.id + reason}
          testID="shoe-gap"
          title={t("common.round", { number: round.number })}
          detail={t(`shoe.gap.${reason}`)}
          onPress={() => (round.result ? onRound(round.id) : onClose())}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: "row" } });
