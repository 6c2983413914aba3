const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not all return at once after an outage. */
export const getRetryDelayMs = (failureCount: number): number =>
  Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) *
  (0.5 + Math.random() / 2);
