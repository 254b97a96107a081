/** Flattens the days of a history page for a virtualised list: a 'day' row, then a 'dose' or 'stock' row per entry. */
export function listHistoryRows(days) {
  return days.flatMap(({ day, entries }) => [
    { type: 'day', key: String(day), day, entries },
    ...entries.map(({ type, event }, index) => ({
      type,
      key: `${type}:${event.id}`,
      event,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}
