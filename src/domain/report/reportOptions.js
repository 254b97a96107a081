import * as z from 'zod';

const DAY_MESSAGE = 'Choose a date from 1970 to today.';

function createDaySchema(today) {
  return z.int(DAY_MESSAGE).min(0, DAY_MESSAGE).max(today, DAY_MESSAGE);
}

export function createRangeSchema(today) {
  return z
    .object({ firstDay: createDaySchema(today), lastDay: createDaySchema(today) })
    .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
      path: ['lastDay'],
      message: 'Choose a date on or after the From date.',
    });
}

/** Returns the schema of the options of createReport. */
export function createReportOptionsSchema(today) {
  return createRangeSchema(today).safeExtend({
    medicationIds: z.array(z.string()).min(1, 'Choose at least one medication.'),
    includesNotes: z.boolean(),
  });
}
