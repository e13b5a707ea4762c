const MINUTE_MS = 60_000;
const LEFT_OPEN_MS = 180 * MINUTE_MS;

/**
 * From a session's start to its end. One that is still active, or was left
 * open for hours before it was ended, counts up to its last round.
 */
export function minutesPlayed(
  { createdAt, endedAt }: { createdAt: number; endedAt: number | null },
  lastRoundAt: number | null,
): number {
  const lastPlay = lastRoundAt ?? createdAt;
  const end =
    endedAt === null || endedAt - lastPlay > LEFT_OPEN_MS ? lastPlay : endedAt;
  return Math.max(0, Math.round((end - createdAt) / MINUTE_MS));
}
