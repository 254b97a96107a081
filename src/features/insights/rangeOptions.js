/** value is the number of days in the range. */
export const RANGE_OPTIONS = [7, 30, 90].map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export const DEFAULT_DAY_COUNT = 30;
