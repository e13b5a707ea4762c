import { SMALLEST_CARD } from "../metrics";

export const FRAME = 3;
export const HAND_GAP = 3;
export const MORE_WIDTH = 20;
const BOX_GAP = 9;
const TOTAL_WIDTH = 24;
/** The cards of a hand that isn't selected aren't tapped one by one, so they can be narrower. */
const RESTING_CARD = 19;
const EMPTY_HAND = 48;

/** A card width of 0 leaves only the hand's total. */
export type HandPlace = {
  width: number;
  cardWidth: number;
  marginStart: number;
};

type HandShape = { cards: number; opensBox: boolean };

const span = (places: readonly HandPlace[]) =>
  places.reduce(
    (sum, { width, marginStart }) => sum + marginStart + width + HAND_GAP,
    -HAND_GAP,
  );

/**
 * The roomiest way to show these hands. The others narrow, then give up their cards,
 * then scroll out of view, before the selected hand loses any.
 */
export function arrangeHands(
  hands: readonly HandShape[],
  selected: number,
  room: number,
  height: number,
  scale: number,
) {
  const placesAt = ([own, other]: readonly [number, number]) =>
    hands.map(({ cards, opensBox }, index): HandPlace => {
      const cardWidth = Math.round((index === selected ? own : other) * scale);
      const width = cards * cardWidth + TOTAL_WIDTH * scale + 2 * FRAME;
      return {
        cardWidth,
        marginStart: opensBox && index > 0 ? BOX_GAP : 0,
        width: cardWidth > 0 ? Math.max(width, EMPTY_HAND) : width,
      };
    });
  const full = Math.max(SMALLEST_CARD, (height / scale) * 0.68);
  const choices = [
    [full, full],
    [full, SMALLEST_CARD],
    [SMALLEST_CARD, SMALLEST_CARD],
    [SMALLEST_CARD, RESTING_CARD],
  ] as const;
  const places =
    choices.map(placesAt).find((each) => span(each) <= room) ??
    placesAt([SMALLEST_CARD, 0]);
  if (span(places) <= room) return { places, offset: 0, hidden: 0 };

  const window = room - MORE_WIDTH * scale;
  const endOf = (index: number) => span(places.slice(0, index + 1));
  const offset = Math.max(0, endOf(selected) - window);
  const cutOff = ({ width }: HandPlace, index: number) =>
    index !== selected &&
    (endOf(index) - width < offset || endOf(index) > offset + window);
  return { places, offset, hidden: places.filter(cutOff).length };
}
