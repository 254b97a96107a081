import { MINUTE_MS } from 'utils/time';

export const SCHEMA_VERSION = 1;

/** The smallest number that does not round to 0 in a sum. */
export const MIN_AMOUNT = 0.000001;
export const MAX_AMOUNT = 10_000;
/** The upper bound of stock, thresholds and maximums. */
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_INTERVAL_HOURS = 72;
export const MAX_CLINICAL_NAME_LENGTH = 120;
export const MAX_NICKNAME_LENGTH = 40;
/** The upper bound of strength, form and indication. */
export const MAX_LABEL_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
/** How far takenAt may be ahead of the clock at entry. Loading and import do not apply it. */
export const MAX_FUTURE_MS = 5 * MINUTE_MS;

export const DOSE_SOURCES = ['app', 'quicklog', 'notification', 'voice', 'watch'];
export const RELIEF_RATINGS = ['none', 'partial', 'strong'];
export const REMINDER_KINDS = ['once', 'daily', 'weekly', 'custom', 'refill'];
export const THEMES = ['system', 'light', 'dark'];
export const DEFAULT_FONT_FAMILY = 'inter';
