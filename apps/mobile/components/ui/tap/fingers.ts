import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import type { Anchor } from "./Spotlight";

/** A finger that travels further than this is swiping. */
const SWIPE_PX = 24;
/** A finger that travels less than this has not left its key, even at the very edge. */
const TREMBLE_PX = 4;

export type Bounds = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};
export type TapTarget = {
  bounds(): Bounds | undefined;
  showPressed(pressed: boolean): void;
  fire(): void;
};

export type QuickTapProps = Pick<
  ViewProps,
  | "testID"
  | "style"
  | "role"
  | "aria-label"
  | "accessibilityHint"
  | "aria-selected"
  | "aria-checked"
> & {
  onTap: () => void;
  anchor?: Anchor;
  disabled?: boolean;
  /** Two quick taps are meant as two, as on a card key. */
  repeats?: boolean;
  children: ReactNode;
};

export function contains(
  bounds: Bounds | undefined,
  x: number,
  y: number,
): boolean {
  return (
    !!bounds &&
    x >= bounds.left &&
    x <= bounds.right &&
    y >= bounds.top &&
    y <= bounds.bottom
  );
}

type FingerId = number | string;
const down = new Map<FingerId, { target: TapTarget; x: number; y: number }>();

/** Follows each finger by itself, so that two overlapping thumbs are two taps. */
export const fingers = {
  land(id: FingerId, x: number, y: number, target: TapTarget | undefined) {
    fingers.cancel(id);
    if (!target) return;
    down.set(id, { target, x, y });
    target.showPressed(true);
  },
  move(id: FingerId, x: number, y: number) {
    const start = down.get(id);
    if (start && Math.hypot(x - start.x, y - start.y) > SWIPE_PX)
      fingers.cancel(id);
  },
  lift(id: FingerId, x: number, y: number) {
    fingers.move(id, x, y);
    const start = down.get(id);
    if (!start) return;
    const stayed =
      Math.hypot(x - start.x, y - start.y) <= TREMBLE_PX ||
      contains(start.target.bounds(), x, y);
    fingers.cancel(id);
    if (stayed) start.target.fire();
  },
  cancel(id: FingerId) {
    down.get(id)?.target.showPressed(false);
    down.delete(id);
  },
};
