import { type Pips, pipsOf, type Rank } from "../ranks";
import { isTwoCard21, pairOf, totalOf } from "../totals";
import { type ChartRow, chartCell, inDoublingRange, type Play } from "./chart";
import {
  RULE_KEYS,
  type RuleKey,
  type RuleSetting,
  settingsOf,
  type TableRules,
} from "./tableRules";

/** Why a better play than the advised one is not available. */
export type Obstacle =
  | "doubleNeedsTwoCards"
  | "noDoubleAfterSplit"
  | "doubleOutOfRange"
  | "noSurrender"
  | "surrenderTooLate"
  | "handLimit"
  | "noResplitAces"
  | "splitAceGetsOneCard"
  | "alreadyDoubled";

/** The play that another value of a rule would call for. */
export type Alternative = { setting: RuleSetting; play: Play };

type Reading = { play: Play; row: ChartRow; obstacle: Obstacle | null };

export type Advice =
  | { state: "needsUpcard" | "needsCard" | "blackjack" | "bust" }
  | (Reading & {
      state: "play";
      upcard: Pips;
      alternatives: Alternative[] /** Null when no rule bears on the play. */;
      decidedBy: RuleKey | null;
    });

/** One hand against the dealer, with all that bears on how it may be played. */
export type Spot = {
  cards: readonly Rank[];
  doubled: boolean;
  /** The hand began as one of two aces that were split. */
  splitAce: boolean;
  /** More than one once this hand's box has been split. */
  handsInBox: number;
  upcard: Rank | undefined;
};

type DealtSpot = {
  hand: Spot;
  handCount: number;
  splitAce: boolean;
  upcard: Pips;
};

const EVERY_SETTING = RULE_KEYS.flatMap(settingsOf);

function obstacleTo(
  play: Play,
  row: ChartRow,
  { hand, handCount }: DealtSpot,
  rules: TableRules,
): Obstacle | null {
  const drawn = hand.cards.length > 2;
  if (play === "surrender") {
    if (!rules.surrender) return "noSurrender";
    return drawn || handCount > 1 ? "surrenderTooLate" : null;
  }
  if (play !== "double") return null;
  if (!inDoublingRange(row, rules)) return "doubleOutOfRange";
  if (drawn) return "doubleNeedsTwoCards";
  return handCount > 1 && !rules.das ? "noDoubleAfterSplit" : null;
}

function read(spot: DealtSpot, rules: TableRules): Reading {
  const { hand, handCount, splitAce, upcard } = spot;
  const { best, soft } = totalOf(hand.cards);
  let row: ChartRow = { kind: soft ? "soft" : "hard", figure: best };
  if (hand.doubled) return { play: "stand", row, obstacle: "alreadyDoubled" };

  let obstacle: Obstacle | null = null;
  const pair = pairOf(hand.cards);
  if (pair) {
    const pairRow: ChartRow = { kind: "pair", figure: pair };
    if (splitAce && !rules.rsa) obstacle = "noResplitAces";
    else if (handCount < rules.maxHands) row = pairRow;
    else if (chartCell(pairRow, upcard, rules).includes("split"))
      obstacle = "handLimit";
  }
  if (splitAce && row.kind !== "pair")
    return { play: "stand", row, obstacle: obstacle ?? "splitAceGetsOneCard" };

  const [first, fallback = first] = chartCell(row, upcard, rules);
  const inTheWay = obstacleTo(first, row, spot, rules);
  return {
    play: inTheWay ? fallback : first,
    row,
    obstacle: obstacle ?? inTheWay,
  };
}

/** Under these, every play that any rule can bring about is on the chart. */
const WIDEST: TableRules = {
  h17: true,
  das: true,
  doubleOn: "any",
  surrender: true,
  maxHands: 4,
  rsa: true,
  bjPayout: "3:2",
  peek: "both",
};

/** A rule that decides the play only together with another, as soft 17 and surrender do for 15 v A. */
function jointlyDeciding(
  spot: DealtSpot,
  rules: TableRules,
  play: Play,
): RuleKey | null {
  if (read(spot, WIDEST).play === play) return null;
  return (
    RULE_KEYS.find(
      (key) => read(spot, { ...WIDEST, [key]: rules[key] }).play === play,
    ) ?? null
  );
}

export function adviceFor(hand: Spot, rules: TableRules): Advice {
  const { upcard, handsInBox } = hand;
  if (totalOf(hand.cards).best > 21) return { state: "bust" };
  if (handsInBox === 1 && isTwoCard21(hand.cards))
    return { state: "blackjack" };
  if (!upcard) return { state: "needsUpcard" };
  if (hand.cards.length < (hand.doubled ? 3 : 2)) return { state: "needsCard" };

  const spot: DealtSpot = {
    hand,
    handCount: handsInBox,
    splitAce: hand.splitAce,
    upcard: pipsOf(upcard),
  };
  const reading = read(spot, rules);
  const alternatives: Alternative[] = [];
  for (const setting of EVERY_SETTING) {
    if (rules[setting.key] === setting.value) continue;
    // The hands on the table already show that the limit is no lower.
    if (setting.key === "maxHands" && setting.value < handsInBox) continue;
    const { play } = read(spot, { ...rules, [setting.key]: setting.value });
    if (play !== reading.play) alternatives.push({ setting, play });
  }
  const decidedBy =
    alternatives[0]?.setting.key ?? jointlyDeciding(spot, rules, reading.play);
  return {
    state: "play",
    ...reading,
    upcard: spot.upcard,
    alternatives,
    decidedBy,
  };
}

export function amongRules(
  alternatives: readonly Alternative[],
  keys: readonly RuleKey[],
): Alternative[] {
  return alternatives.filter(({ setting }) => keys.includes(setting.key));
}
