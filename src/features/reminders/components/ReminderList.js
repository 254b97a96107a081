import sortBy from 'lodash/sortBy';

import { ReminderCard } from 'features/reminders/components/ReminderCard';

/** Sorted by time of day only, so that a card keeps its position when its switch is toggled. */
export function ReminderList({ reminders }) {
  return sortBy(reminders, 'time').map((reminder) => <ReminderCard key={reminder.id} reminder={reminder} />);
}
