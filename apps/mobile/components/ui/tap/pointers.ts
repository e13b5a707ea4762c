import type { Point } from "./bounds";
import { fingers } from "./fingers";

/** A click this soon after a pointer lifted is that same tap again. */
const ECHO_MS = 300;

type Control = { fire(finger?: Point): void; liftedAt: number };
const controls = new WeakMap<Element, Control>();

/** Makes an element marked `data-quick-tap` act when a finger lifts on it. */
export function watchPointers(element: Element, fire: Control["fire"]) {
  controls.set(element, { fire, liftedAt: -ECHO_MS });
}

/**
 * A tap raises eight events, and React walks the whole tree above the key twice for
 * each. So the window hears them first, and passes on none that is a control's.
 */
function onControl<Type extends keyof WindowEventMap>(
  type: Type,
  handle?: (
    event: WindowEventMap[Type],
    control: Control,
    element: Element,
  ) => void,
) {
  window.addEventListener(
    type,
    (event) => {
      if (!(event.target instanceof Element)) return;
      const element = event.target.closest("[data-quick-tap]");
      const control = element && controls.get(element);
      if (!control) return;
      event.stopPropagation();
      handle?.(event, control, element);
    },
    { capture: true },
  );
}

onControl("pointerdown", (event, { fire }, element) => {
  if (event.button !== 0) return;
  fingers.land(event.pointerId, event, {
    bounds: () => element.getBoundingClientRect(),
    showPressed: (pressed) => element.toggleAttribute("data-pressed", pressed),
    fire,
  });
});
onControl("pointermove", (event) => fingers.move(event.pointerId, event));
onControl("pointerup", (event, control) => {
  control.liftedAt = event.timeStamp;
  fingers.lift(event.pointerId, event);
});
onControl("pointercancel", ({ pointerId }) => fingers.cancel(pointerId));
onControl("pointerout", ({ pointerId, relatedTarget }, _control, element) => {
  if (!element.contains(relatedTarget as Node | null))
    fingers.cancel(pointerId);
});
// Spares the browser the mouse events and the click that it would make up before painting.
onControl("touchend", (event) => event.cancelable && event.preventDefault());
// The keyboard and screen readers click with no pointer.
onControl("click", ({ timeStamp }, { fire, liftedAt }) => {
  if (timeStamp - liftedAt >= ECHO_MS) fire();
});
onControl("contextmenu", (event) => event.preventDefault());
for (const type of [
  "pointerover",
  "gotpointercapture",
  "lostpointercapture",
  "touchstart",
  "touchmove",
  "touchcancel",
] as const)
  onControl(type);
