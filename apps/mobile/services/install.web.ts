const AFTER_LOAD_MS = 1000;

function install(): void {
  // Both are missing on plain http, and the app works online without either.
  navigator.serviceWorker?.register("/sw.js").catch(console.warn);
  navigator.storage?.persist?.().catch(console.warn);
}

export function keepOffline(): void {
  if (__DEV__) return;
  const installSoon = () => setTimeout(install, AFTER_LOAD_MS);
  if (document.readyState === "complete") installSoon();
  else window.addEventListener("load", installSoon, { once: true });
}
