import { type PlayAdvice, positionOf, readChart } from "./advice";
import type { Play } from "./chart";
import { askingOf, canDiffer, PLAY_RULES, type PlayRule } from "./questions";
import type { KnownRules, TableRules } from "./tableRules";

/** What a rule says to one hand. */
export type Condition = { rule: PlayRule; holds: boolean };

/** The play at a table that differs from this one in all of these conditions, and in no others. */
export type Alternative = { play: Play; conditions: Condition[] };

export type Grounds = {
  /** The confirmed rule that does most to decide the play. */
  decidedBy: Condition | null;
  /** What unconfirmed rules could make of the play, fewest conditions first. */
  doubts: Alternative[];
};

type Branch = { play: Play; turned: PlayRule[] };

/** Turns only the answers that a reading asks for, so most hands take one reading. */
function alternativesTo(advice: PlayAdvice, rules: TableRules): Alternative[] {
  const at = positionOf(advice.spot, advice.upcard);
  const ask = askingOf(rules, at);

  function branches(turned: PlayRule[], settled: PlayRule[]): Branch[] {
    const asked = new Set<PlayRule>();
    const { play } = readChart(advice.spot, at, (rule) => {
      asked.add(rule);
      return ask(rule) !== turned.includes(rule);
    });
    const open = [...asked].filter(
      (rule) => !settled.includes(rule) && canDiffer(rule, rules, at),
    );
    const further = open.flatMap((rule, index) =>
      branches([...turned, rule], [...settled, ...open.slice(0, index + 1)]),
    );
    return [{ play, turned }, ...further];
  }

  const others = branches([], []).filter(({ play }) => play !== advice.play);
  return others
    .filter((branch) => !others.some((other) => isShortcut(other, branch)))
    .sort((a, b) => a.turned.length - b.turned.length || rankOf(a) - rankOf(b))
    .map(({ play, turned }) => ({
      play,
      conditions: turned.map((rule) => ({ rule, holds: !ask(rule) })),
    }));
}

const isShortcut = (short: Branch, long: Branch) =>
  short !== long &&
  short.play === long.play &&
  short.turned.every((rule) => long.turned.includes(rule));

const rankOf = ({ turned }: Branch) =>
  PLAY_RULES.findIndex((rule) => turned.includes(rule));

/** How the rules bear on this advice. */
export function groundsOf(advice: PlayAdvice, rules: KnownRules): Grounds {
  const isConfirmed = ({ rule }: Condition) => rules.confirmed[rule];
  const alternatives = alternativesTo(advice, rules);
  const ruledOut = alternatives
    .flatMap(({ conditions }) => conditions)
    .find(isConfirmed);
  return {
    decidedBy: ruledOut ? { ...ruledOut, holds: !ruledOut.holds } : null,
    doubts: alternatives.filter(
      ({ conditions }) => !conditions.some(isConfirmed),
    ),
  };
}
