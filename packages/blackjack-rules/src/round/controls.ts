import type { KnownRules } from "../strategy/tableRules";
import { spotOf } from "./hands";
import { dealFrom } from "./parting";
import { canSplit, handToDouble, secondDealInPlay } from "./play";
import { handAfter, selectedHand } from "./selection";
import { canUnsplit } from "./splits";
import type { Deal } from "./types";

export type Controls = {
  canSplit: boolean;
  canUnsplit: boolean;
  canDouble: boolean;
  doubled: boolean;
  /** The hand that Double would mark, when that isn't the selected one. */
  doubleMeans: number | null;
  hasNextHand: boolean;
};

/** What Split, Double and Next hand would do now. With two deals mixed, they serve the latest. */
export function controlsOf(deal: Deal, rules: KnownRules): Controls {
  const first = secondDealInPlay(deal, rules);
  if (first) return controlsOf(dealFrom(deal, first, deal.bets, rules), rules);
  const selected = selectedHand(deal, rules);
  const toDouble = handToDouble(deal, rules);
  return {
    canSplit: canSplit(deal, rules),
    canUnsplit: canUnsplit(deal, selected),
    canDouble: toDouble !== null,
    doubled: spotOf(deal, toDouble ?? selected).doubled,
    doubleMeans: toDouble === selected ? null : toDouble,
    hasNextHand: handAfter(deal, rules) !== null,
  };
}
