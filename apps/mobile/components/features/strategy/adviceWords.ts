import {
  type Advice,
  type Alternative,
  type ChartRow,
  type Condition,
  groundsOf,
  type KnownRules,
  offerToDecline,
  type Play,
  type PlayAdvice,
  pipsLabel,
} from "@blackjack/rules";
import type { TFunction } from "i18next";

/** What the Table's panel holds on a small phone. */
const PANEL_CHARACTERS = 108;

/** The sentence for one, two or three conditions. No play hangs on more. */
const DOUBT_FORMS = {
  all: ["single", "both", "allThree"],
  any: ["single", "either", "anyOfThree"],
} as const;

const answerKey = ({ rule, holds }: Condition) =>
  `${rule}.${holds ? "yes" : "no"}` as const;

const paragraph = (sentences: (string | null | undefined)[]) =>
  sentences.filter(Boolean).join(" ");

export const wordKey = (advice: Advice) =>
  advice.state === "play"
    ? (`play.${advice.play}` as const)
    : (`advice.state.${advice.state}` as const);

export function handLabel({ kind, figure }: ChartRow): string {
  return kind === "pair"
    ? `${pipsLabel(figure)},${pipsLabel(figure)}`
    : String(figure);
}

export function spotText(t: TFunction, { row, upcard }: PlayAdvice): string {
  return t(`advice.spot.${row.kind}`, {
    hand: handLabel(row),
    upcard: pipsLabel(upcard),
  });
}

function doubtText(
  t: TFunction,
  play: Play,
  needed: keyof typeof DOUBT_FORMS,
  conditions: Condition[],
): string {
  // "Surrender if offered" reads only with that condition next to the play.
  const [first, second, third] = [
    ...conditions.filter(({ rule }) => rule === "surrender"),
    ...conditions.filter(({ rule }) => rule !== "surrender"),
  ].map((condition) => t(`advice.condition.${answerKey(condition)}`));
  const form = DOUBT_FORMS[needed][third ? 2 : second ? 1 : 0];
  return t(`advice.doubt.${form}`, {
    play: t(`play.${play}`),
    first,
    second,
    third,
  });
}

/** One sentence for each other play, with the simplest ways to it. */
function briefDoubts(t: TFunction, doubts: Alternative[]): string[] {
  return doubts
    .filter((doubt) => doubt === doubts.find(({ play }) => play === doubt.play))
    .map(({ play, conditions }) => {
      if (conditions.length > 1) return doubtText(t, play, "all", conditions);
      const eachEnough = doubts
        .filter((doubt) => doubt.play === play && doubt.conditions.length === 1)
        .flatMap((doubt) => doubt.conditions);
      return doubtText(t, play, "any", eachEnough);
    });
}

function reasonParts(t: TFunction, advice: Advice, rules: KnownRules) {
  const offer = offerToDecline(advice.spot, rules);
  const decline = offer && t(`advice.decline.${offer}`);
  if (advice.state !== "play")
    return {
      lead: [t(`advice.hint.${advice.state}`), decline],
      cause: null,
      doubts: [],
    };
  const { decidedBy, doubts } = groundsOf(advice, rules);
  const cause = decidedBy
    ? t(`advice.because.${answerKey(decidedBy)}`)
    : advice.obstacle && t(`advice.obstacle.${advice.obstacle}`);
  return { lead: [spotText(t, advice), decline], cause, doubts };
}

/** Short of room, the deciding rule gives way, then a second other play. The first doubt always stays. */
export function briefReason(
  t: TFunction,
  advice: Advice,
  rules: KnownRules,
): string {
  const { lead, cause, doubts } = reasonParts(t, advice, rules);
  const others = briefDoubts(t, doubts);
  return (
    [
      paragraph([...lead, cause, ...others]),
      paragraph([...lead, ...others]),
    ].find(({ length }) => length <= PANEL_CHARACTERS) ??
    paragraph([...lead, others[0]])
  );
}

/** With every way in which the unconfirmed rules could change the play. */
export function wholeReason(
  t: TFunction,
  advice: Advice,
  rules: KnownRules,
): string {
  const { lead, cause, doubts } = reasonParts(t, advice, rules);
  const others = doubts.map(({ play, conditions }) =>
    doubtText(t, play, "all", conditions),
  );
  return paragraph([...lead, cause, ...others]);
}
