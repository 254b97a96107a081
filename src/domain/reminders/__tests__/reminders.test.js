import { createAppData } from 'domain/appData';
import { findTombstone } from 'domain/records';
import { addReminder, deleteReminder, updateReminder } from 'domain/reminders/reminders';
import { buildMedication, buildReminder, createSequentialId, NOW } from 'test/builders';
import { toTimestamp } from 'utils/time';

const environment = { now: NOW, createId: createSequentialId };
const reminder = buildReminder(null);
const data = createAppData({ reminders: [reminder] });

it('rejects a reminder for a deleted medication', () => {
  expect(() => addReminder(data, buildReminder(buildMedication()), environment)).toThrow('This medication was deleted');
});

it('rejects an enabled reminder that would never fire', () => {
  expect(() => updateReminder(data, reminder.id, { kind: 'weekly' }, environment)).toThrow('Choose at least one day.');
});

it('sets updatedAt on an edit', () => {
  expect(updateReminder(data, reminder.id, { time: '10:00' }, environment).reminder.updatedAt).toBe(toTimestamp(NOW));
});

it('changes nothing on an edit without changes', () => {
  expect(updateReminder(data, reminder.id, {}, environment).data).toBe(data);
});

it('leaves a tombstone, so that a merge does not restore a deleted reminder', () => {
  const result = deleteReminder(data, reminder.id, environment);

  expect(result.data.reminders).toEqual([]);
  expect(findTombstone(result.data, reminder.id)).toEqual({ id: reminder.id, deletedAt: toTimestamp(NOW) });
});
