import { useRoute } from "expo-router";
import { useEffect } from "react";

// A page can't refuse the browser's Back. So a screen that has shown a sheet keeps a spare history entry behind its
// own, which Back bounces off while a sheet is open there, and passes through otherwise. Taking the entry away with
// each sheet would race with the router's own moves.

/** The router gives each of its entries an `id`. A spare shares that of the entry after it. */
type Entry = { id?: string; spareOf?: string } | null;

const takers: (() => void)[] = [];
const screensWithSpare = new Set<string>();
let screenWithSheet: string | undefined;
let lastId = (history.state as Entry)?.id;
let bouncing = false;

export function takeBack(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}

const dismissTopmost = () => takers.at(-1)?.();

function addSpare(screen: string) {
  const entry: Entry = history.state;
  if (screensWithSpare.has(screen) && !entry?.spareOf) return;
  screensWithSpare.add(screen);
  lastId = entry?.id;
  history.replaceState({ id: lastId, spareOf: screen }, "");
  history.pushState({ id: lastId }, "");
}

export function useSpareHistoryEntry(inFront: boolean) {
  const screen = useRoute().key;
  useEffect(() => {
    if (!inFront) return;
    screenWithSheet = screen;
    // A screen that opens with a sheet gets its own entry just after this effect.
    const timer = setTimeout(addSpare, 0, screen);
    return () => {
      screenWithSheet = undefined;
      clearTimeout(timer);
    };
  }, [screen, inFront]);
}

/** Runs ahead of the router's listener, which never hears of a spare. */
function onPopState(event: PopStateEvent) {
  const entry: Entry = event.state;
  if (entry?.spareOf || (bouncing && entry?.id === lastId))
    event.stopImmediatePropagation();
  bouncing = false;
  if (!entry?.spareOf) lastId = entry?.id;
  else if (entry.id !== lastId) history.forward();
  else if (entry.spareOf !== screenWithSheet) history.back();
  else {
    bouncing = true;
    history.forward();
    dismissTopmost();
  }
}

window.addEventListener("popstate", onPopState, { capture: true });
// A text field lets no key bubble.
window.addEventListener(
  "keydown",
  ({ key, isComposing }) => {
    if (key === "Escape" && !isComposing) dismissTopmost();
  },
  { capture: true },
);
