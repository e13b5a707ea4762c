import type { Journal } from "./journal";

/**
 * A page that closes takes SQLite's worker with it, in mid-write if need be.
 * Local storage is written before the tap returns, so it holds the queue meanwhile.
 */
export function journalFor(file: string): Journal {
  const key = `blackjack.pending.${file}`;
  let atRisk = false;
  window.addEventListener("beforeunload", (event) => {
    if (atRisk) event.preventDefault();
  });
  return {
    read: () => JSON.parse(localStorage.getItem(key) ?? "null"),
    keep(pending) {
      try {
        if (pending.edits.length > 0)
          localStorage.setItem(key, JSON.stringify(pending));
        else localStorage.removeItem(key);
        atRisk = false;
      } catch {
        atRisk = true;
      }
    },
  };
}
