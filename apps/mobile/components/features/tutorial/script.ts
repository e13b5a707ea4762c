import type { Rank, RowName } from "@blackjack/rules";
import type { Strings } from "@/i18n/languages";
import type { TableAnchor } from "../table/anchors";

type Step = {
  text: keyof Strings["tutorial"]["step"];
  /** The control to tap. */
  tap?: TableAnchor;
  /** A control that is only pointed out. */
  show?: TableAnchor;
  /** Cards that are dealt for the learner as the step begins. */
  deal?: Partial<Record<RowName, Rank[]>>;
  /** The step is done when the round is saved, which a tap alone doesn't promise. */
  saves?: true;
  inSheet?: true;
};

export const LESSONS: readonly {
  name: keyof Strings["tutorial"]["lesson"];
  steps: readonly Step[];
}[] = [
  {
    name: "hitAndStand",
    steps: [
      { text: "upcard", tap: "dealer:10" },
      { text: "myCard", tap: "me:4", deal: { me: ["10"] } },
      { text: "hit", tap: "me:5" },
      { text: "stand", tap: "others:7" },
      { text: "holeCard", tap: "dealer:8" },
      { text: "win", tap: "save", saves: true },
    ],
  },
  {
    name: "double",
    steps: [
      { text: "stake", show: "stake" },
      {
        text: "double",
        tap: "double",
        deal: { dealer: ["6"], me: ["6", "5"] },
      },
      { text: "doubleCard", tap: "me:9" },
      {
        text: "doubleLoss",
        tap: "save",
        saves: true,
        deal: { dealer: ["5", "K"] },
      },
    ],
  },
  {
    name: "split",
    steps: [
      { text: "split", tap: "split", deal: { dealer: ["6"], me: ["8", "8"] } },
      { text: "splitFirst", tap: "me:10" },
      { text: "toNextHand", tap: "toNextHand" },
      { text: "splitSecond", tap: "me:9" },
      {
        text: "splitWin",
        tap: "save",
        saves: true,
        deal: { dealer: ["10", "9"] },
      },
    ],
  },
  {
    name: "incomplete",
    steps: [
      {
        text: "calledAway",
        tap: "finishRound",
        deal: { dealer: ["9"], me: ["5"] },
      },
      {
        text: "unresolved",
        tap: "result:unresolved",
        saves: true,
        inSheet: true,
      },
      { text: "incomplete", show: "shoeBadge" },
      { text: "bust", show: "bust" },
      { text: "end" },
    ],
  },
];

/** Each step with its lesson, and the share of that lesson that it completes. */
export const STEPS = LESSONS.flatMap(({ name, steps }, lesson) =>
  steps.map((step, index) => ({
    ...step,
    name,
    lesson,
    progress: (index + 1) / steps.length,
  })),
);

export type LessonStep = (typeof STEPS)[number];
