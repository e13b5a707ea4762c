// A phone's storage is never evicted.
export function keepRecords(): void {}

export const needsHomeScreen = (): boolean => false;
