// A phone build already holds all of its files, and its storage is never evicted.
export function keepOffline(): void {}
