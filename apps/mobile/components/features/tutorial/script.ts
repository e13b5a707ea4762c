import type { Rank } from "@blackjack/rules";
import type { Strings } from "@/i18n/languages";
import type { RowName } from "@/storage/schema";

export type Lesson = {
  text: keyof Strings["tutorial"]["step"];
  /** The testID of the control to tap. */
  tap?: string;
  /** The testID of a control that is only pointed out. */
  show?: string;
  /** Cards that are dealt for the learner as the step begins. */
  deal?: Partial<Record<RowName, Rank[]>>;
};

export const LESSONS: readonly Lesson[] = [
  { text: "welcome" },
  { text: "upcard", tap: "key-dealer-10" },
  { text: "firstCard", tap: "key-me-10" },
  { text: "secondCard", tap: "key-me-4" },
  { text: "hit", tap: "key-me-5" },
  { text: "stand", tap: "key-others-7" },
  { text: "holeCard", tap: "key-dealer-8" },
  { text: "finish", tap: "finish-round" },
  { text: "win", tap: "result-win" },

  { text: "double", tap: "double", deal: { dealer: ["6"], me: ["6", "5"] } },
  { text: "doubleCard", tap: "key-me-9" },
  { text: "finish", tap: "finish-round", deal: { dealer: ["5", "K"] } },
  { text: "doubleLoss", tap: "result-loss" },

  { text: "split", tap: "split", deal: { dealer: ["6"], me: ["8", "8"] } },
  { text: "splitFirst", tap: "key-me-10" },
  { text: "splitTab", tap: "hand-2" },
  { text: "splitSecond", tap: "key-me-9" },
  { text: "finish", tap: "finish-round", deal: { dealer: ["10", "9"] } },
  { text: "splitWin", tap: "result-win" },

  {
    text: "calledAway",
    tap: "finish-round",
    deal: { dealer: ["9"], me: ["5"] },
  },
  { text: "unresolved", tap: "result-unresolved" },
  { text: "incomplete", show: "shoe-badge" },
  { text: "bust", show: "bust" },
  { text: "end" },
];
