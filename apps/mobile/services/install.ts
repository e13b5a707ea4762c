// A phone build already holds all of its files, and its storage is never evicted.
export function keepOffline(): void {}

export function keepRecords(): void {}

export const needsHomeScreen = (): boolean => false;
