export type Point = { x: number; y: number };
export type Bounds = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

export function contains(bounds: Bounds | undefined, { x, y }: Point): boolean {
  return (
    !!bounds &&
    x >= bounds.left &&
    x <= bounds.right &&
    y >= bounds.top &&
    y <= bounds.bottom
  );
}

/** The part that lies inside the frame, if there is a frame. */
export function clip(bounds: Bounds, frame: Bounds | undefined): Bounds {
  if (!frame) return bounds;
  return {
    left: Math.max(bounds.left, frame.left),
    top: Math.max(bounds.top, frame.top),
    right: Math.min(bounds.right, frame.right),
    bottom: Math.min(bounds.bottom, frame.bottom),
  };
}
