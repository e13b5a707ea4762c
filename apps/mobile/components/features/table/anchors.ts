import type { Rank, Result, RowName } from "@blackjack/rules";
import "@/components/ui/tap/Spotlight";

/** The Table's controls that a lesson can point at. */
export type TableAnchor =
  | `${RowName}:${Rank}`
  | `result:${Result}`
  | "split"
  | "double"
  | "toNextHand"
  | "save"
  | "finishRound"
  | "stake"
  | "shoeBadge"
  | "bust";

declare module "@/components/ui/tap/Spotlight" {
  interface Anchors extends Record<TableAnchor, true> {}
}
