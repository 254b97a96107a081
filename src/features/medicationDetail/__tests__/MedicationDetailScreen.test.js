import { screen } from '@testing-library/react-native';
import identity from 'lodash/identity';

import { buildDose, buildLimitGroup, buildMedication } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { enterText, pickDateTime, pressButton, pressControl, renderApp } from 'test/renderApp';

const medication = buildMedication({ minIntervalHours: 6, dailyMax: 4, stock: 20 });

async function openDetail(doseFields = [], limitGroups = []) {
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  const app = await renderApp({ medications: [medication], doseEvents, limitGroups });
  await pressButton(/^Ibuprofen\./);
  return app;
}

it('names the shared limit that applies, and shows its meter', async () => {
  const group = buildLimitGroup([medication], { unit: 'mg', dailyMax: 600, amountsPerUnit: [200] });

  await openDetail([{ hoursAgo: 20 }], [group]);

  expect(screen.getByText('Your Painkillers limit of 600 mg applies until 7:40 PM')).toBeOnTheScreen();
  expect(screen.getByText('400 of 600 mg')).toBeOnTheScreen();
});

it('says how long ago the last dose was', async () => {
  await openDetail([{ hoursAgo: 2.5 }]);

  expect(screen.getByLabelText('Last dose, 2 hours 30 minutes ago')).toBeOnTheScreen();
});

it.each(['Wait 3h\u00A030m', 'Your 6\u00A0h spacing ends at 7:10\u00A0PM'])(
  'cannot break the time in "%s"',
  async (text) => {
    await openDetail([{ hoursAgo: 2.5 }]);

    expect(screen.getByText(text, { normalizer: identity })).toBeOnTheScreen();
  },
);

describe('an archived medication', () => {
  async function openArchivedDetail(doseEvents) {
    await renderApp({ medications: [{ ...medication, archived: true }], doseEvents });
    await pressButton(/^Archived/);
    await pressButton(/^Ibuprofen/);
  }

  it('has no OK badge', async () => {
    await openArchivedDetail([]);

    expect(screen.getByText(/^Not in your list/)).toBeOnTheScreen();
    expect(screen.queryByText('OK')).toBeNull();
  });

  it('still shows a wait', async () => {
    await openArchivedDetail([buildDose(medication, { hoursAgo: 2 })]);

    expect(screen.getByText('Wait 4h')).toBeOnTheScreen();
  });
});

describe('Adjust stock', () => {
  beforeEach(async () => {
    await openDetail();
    await pressButton('Adjust stock');
  });

  it('adds a refill', async () => {
    await enterText(/^Amount added/, '24');
    await pressButton('Save refill');

    expect(screen.getByText('44 tablets left')).toBeOnTheScreen();
  });

  it('sets a count of 0', async () => {
    await pressControl('radio', 'Set count');
    await enterText(/^Amount you have/, '0');
    await pressButton('Save count');

    expect(screen.getByText('0 tablets left')).toBeOnTheScreen();
  });

  it('does not read a blank count as 0', async () => {
    await pressControl('radio', 'Set count');
    await pressButton('Save count');

    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  it('stops tracking', async () => {
    await pressControl('radio', 'Set count');
    await pressButton('Stop tracking stock');

    expect(screen.getByText('Stock not tracked')).toBeOnTheScreen();
  });
});

describe('dose editor', () => {
  it('saves "Did it help?" and a note without checking the limits again', async () => {
    const { store } = await openDetail([{ hoursAgo: 2 }, { hoursAgo: 1 }]);
    await pressButton(/Today, 2:40 PM/);

    await pressControl('radio', 'A lot');
    await enterText('Note', 'With food');
    await pressButton('Save 2 tablets');

    expect(listDoses(store)[1]).toMatchObject({ reliefRating: 'strong', note: 'With food' });
  });

  it('warns when a new amount crosses a limit', async () => {
    await openDetail([{ hoursAgo: 1 }]);
    await pressButton(/Today, 2:40 PM/);

    await enterText('Amount', '5');
    await pressButton('Save 5 tablets');

    expect(screen.getByText('Over your daily maximum')).toBeOnTheScreen();
  });

  it('changes nothing when it is opened and saved', async () => {
    const { store } = await openDetail([
      { takenAt: '2027-01-09T09:15:42.123+01:00', utcOffsetMinutes: 60, amount: 1.125 },
    ]);
    const { data } = store.getState();
    await pressButton(/Today, 9:15 AM/);

    await pressButton('Save 1.125 tablets');

    expect(store.getState().data).toBe(data);
  });

  it('edits the time of a dose from another zone on the clock of that zone', async () => {
    const { store } = await openDetail([{ takenAt: '2027-01-09T09:15:00+01:00', utcOffsetMinutes: 60 }]);
    await pressButton(/Today, 9:15 AM/);

    await pickDateTime('Today, 9:15 AM, Date and time', '2027-01-09T08:00');
    await pressButton('Save 2 tablets');

    expect(listDoses(store)).toMatchObject([{ takenAt: '2027-01-09T07:00:00.000Z', utcOffsetMinutes: 60 }]);
  });

  it('deletes the dose', async () => {
    const { store } = await openDetail([{ hoursAgo: 1 }]);
    await pressButton(/Today, 2:40 PM/);

    await pressButton('Delete dose');

    expect(listDoses(store)).toEqual([]);
  });
});
