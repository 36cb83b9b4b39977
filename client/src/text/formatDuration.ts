const MIN_CLOCK_DURATION_MS = 10_000;

/**
 * Returns "0.32 s" or "1:05". A position within a sound passes the sound's duration as `totalMs`,
 * so that both have the same form.
 */
export function formatDuration(durationMs: number, totalMs = durationMs): string {
  if (totalMs < MIN_CLOCK_DURATION_MS) return `${(durationMs / 1000).toFixed(2)} s`;
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
