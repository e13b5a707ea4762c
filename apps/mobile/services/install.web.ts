const AFTER_LOAD_MS = 1000;

function install(): void {
  // Missing on plain http and in some private windows.
  navigator.serviceWorker?.register("/sw.js").catch(console.warn);
}

export function keepOffline(): void {
  if (__DEV__) return;
  const installSoon = () => setTimeout(install, AFTER_LOAD_MS);
  if (document.readyState === "complete") installSoon();
  else window.addEventListener("load", installSoon, { once: true });
}

/** Asks the browser not to evict the records. Firefox puts the question to the user. */
export function keepRecords(): void {
  navigator.storage.persist?.().catch(console.warn);
}

export function needsHomeScreen(): boolean {
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad says that it is a Mac, but no Mac has a touch screen.
  const isIos =
    /iPhone|iPad/.test(userAgent) ||
    (userAgent.includes("Macintosh") && maxTouchPoints > 1);
  return isIos && !("standalone" in navigator && navigator.standalone);
}
