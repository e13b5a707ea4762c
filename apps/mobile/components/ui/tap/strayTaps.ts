import { type Bounds, clip, type Point } from "./bounds";

/** Longer than a double tap, and shorter than it takes to aim at something new. */
const MOMENT_MS = 400;
/** How far from the first half of a double tap the second may land. */
const SCATTER_PX = 28;
const EVERYWHERE: Bounds = { left: 0, top: 0, right: 1e4, bottom: 1e4 };

let moment: { covered?: Bounds; timer: ReturnType<typeof setTimeout> } | null =
  null;
const listeners = new Set<() => void>();

function setMoment(next: typeof moment) {
  clearTimeout(moment?.timer);
  moment = next;
  for (const listener of listeners) listener();
}

const cover = (covered: Bounds | undefined) =>
  setMoment({ covered, timer: setTimeout(() => setMoment(null), MOMENT_MS) });

const around = ({ x, y }: Point): Bounds => ({
  left: x - SCATTER_PX,
  top: y - SCATTER_PX,
  right: x + SCATTER_PX,
  bottom: y + SCATTER_PX,
});

/** Keeps a tap off whatever has just appeared under the finger, by covering where the finger may be. */
export const strayTaps = {
  /** The user asked for something. A keyboard, a screen reader or the system's Back has no `finger`. */
  asked(finger?: Point, within?: Bounds) {
    cover(finger ? clip(around(finger), within) : moment?.covered);
  },
  /** A screen, sheet or ad came or went. Unless it was just asked for, the finger may be anywhere. */
  screenChanged() {
    cover(moment ? moment.covered : EVERYWHERE);
  },
  covered: () => moment?.covered,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
