/** The longest texts that the server accepts. */
export const MAX_NAME_LENGTH = 120;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 10_000;

/** The largest amount that a request can hold. A charge has a lower limit, by currency. */
export const MAX_AMOUNT_CENTS = 1_000_000_000;

/** How many past days of jobs and payments the phone keeps. */
export const CACHED_HISTORY_DAYS = 90;
