import { type Bounds, contains, type Point } from "./bounds";

/** A finger that travels further than this is swiping. */
const SWIPE_PX = 24;
/** A finger that travels less than this has not left its key, even at the very edge. */
const TREMBLE_PX = 4;

export type TapTarget = {
  bounds(): Bounds | undefined;
  showPressed(pressed: boolean): void;
  fire(finger: Point): void;
};

type FingerId = number | string;
const down = new Map<FingerId, { target: TapTarget; from: Point }>();

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** Follows each finger by itself, so that two overlapping thumbs are two taps. */
export const fingers = {
  land(id: FingerId, at: Point, target: TapTarget | undefined) {
    fingers.cancel(id);
    if (!target) return;
    down.set(id, { target, from: at });
    target.showPressed(true);
  },
  move(id: FingerId, at: Point) {
    const finger = down.get(id);
    if (finger && distance(finger.from, at) > SWIPE_PX) fingers.cancel(id);
  },
  lift(id: FingerId, at: Point) {
    fingers.move(id, at);
    const finger = down.get(id);
    if (!finger) return;
    const stayed =
      distance(finger.from, at) <= TREMBLE_PX ||
      contains(finger.target.bounds(), at);
    fingers.cancel(id);
    if (stayed) finger.target.fire(at);
  },
  cancel(id: FingerId) {
    down.get(id)?.target.showPressed(false);
    down.delete(id);
  },
  cancelAll() {
    for (const id of down.keys()) fingers.cancel(id);
  },
};
