import { useEffect } from "react";

// A page can't refuse the browser's Back. So a screen that has shown a sheet keeps a spare history entry behind its
// own, which Back bounces off while a sheet is open, and passes through otherwise. Taking the entry away with each
// sheet would race with the router's own moves.

/** The router gives each of its entries an `id`, and a spare has that of its screen. */
type Entry = { id?: string; spare?: true } | null;

const takers: (() => void)[] = [];
const withSpare = new Set<string | undefined>();
let lastId = (history.state as Entry)?.id;
let bouncing = false;

export function takeBack(onBack: () => void): () => void {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}

function addSpare() {
  const entry: Entry = history.state;
  lastId = entry?.id;
  if (withSpare.has(lastId) && !entry?.spare) return;
  withSpare.add(lastId);
  history.replaceState({ id: lastId, spare: true }, "");
  history.pushState({ id: lastId }, "");
}

export function useSpareHistoryEntry() {
  useEffect(() => {
    // A screen that opens with a sheet gets its own entry just after this effect.
    const timer = setTimeout(addSpare);
    return () => clearTimeout(timer);
  }, []);
}

window.addEventListener(
  "popstate",
  (event) => {
    const entry: Entry = event.state;
    const sameScreen = entry?.id === lastId;
    if (!entry?.spare) {
      if (bouncing) event.stopImmediatePropagation();
      bouncing = false;
      lastId = entry?.id;
      return;
    }
    event.stopImmediatePropagation();
    if (!sameScreen) return history.forward();
    const onBack = takers.at(-1);
    if (!onBack) return history.back();
    bouncing = true;
    history.forward();
    onBack();
  },
  { capture: true },
);

window.addEventListener("keydown", ({ key }) => {
  if (key === "Escape") takers.at(-1)?.();
});
