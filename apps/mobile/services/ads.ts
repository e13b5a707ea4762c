export type AdOutcome = "completed" | "skipped" | "failed";
export type AdKind = "rewarded" | "interstitial" | "appOpen";

export type AdService = {
  showRewarded(): Promise<AdOutcome>;
  showInterstitial(): Promise<AdOutcome>;
  showAppOpen(): Promise<AdOutcome>;
};

export type ShowingAd = { kind: AdKind; seconds: number; skip(): void };

/** The local service draws nothing itself: the placeholder screen watches it. */
export type LocalAds = AdService & {
  showing(): ShowingAd | null;
  subscribe(listener: () => void): () => void;
};

const SECONDS: Record<AdKind, number> = {
  rewarded: 3,
  interstitial: 2,
  appOpen: 2,
};

/** Shows no real ad. Its `behaviour` can be "skip" or "fail". */
export function localAds(behaviour: () => Promise<string | null>): LocalAds {
  const listeners = new Set<() => void>();
  let showing: ShowingAd | null = null;

  function present(ad: ShowingAd | null) {
    showing = ad;
    for (const listener of listeners) listener();
  }

  async function show(kind: AdKind): Promise<AdOutcome> {
    const chosen = await behaviour();
    if (chosen === "fail" || showing) return "failed";
    if (chosen === "skip") return "skipped";
    return new Promise((resolve) => {
      const timer = setTimeout(() => end("completed"), SECONDS[kind] * 1000);
      function end(outcome: AdOutcome) {
        clearTimeout(timer);
        present(null);
        resolve(outcome);
      }
      present({ kind, seconds: SECONDS[kind], skip: () => end("skipped") });
    });
  }

  return {
    showRewarded: () => show("rewarded"),
    showInterstitial: () => show("interstitial"),
    showAppOpen: () => show("appOpen"),
    showing: () => showing,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
