const FIRST_DELAY_MS = 2000;
const MAXIMUM_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter, so that phones do not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAXIMUM_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
