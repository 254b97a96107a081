import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildDose, buildMedication, NOW } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { advanceTime, enterText, pickDateTime, pressButton, pressControl, renderApp, settleApp } from 'test/renderApp';
import { MINUTE_MS } from 'utils/time';

async function openLogSheet(medicationFields = {}, doseFields = []) {
  const medication = buildMedication(medicationFields);
  const doseEvents = doseFields.map((fields) => buildDose(medication, fields));
  const app = await renderApp({ medications: [medication], doseEvents });
  await pressButton('Log Ibuprofen');
  return app;
}

function getMinutesAfterNow(dose) {
  return Math.round((Date.parse(dose.takenAt) - NOW) / MINUTE_MS);
}

describe('amount', () => {
  it('can be stepped', async () => {
    const { store } = await openLogSheet();

    await pressButton('Increase amount');
    await pressButton('Save 3 tablets');

    expect(listDoses(store)).toMatchObject([{ amount: 3, source: 'app' }]);
  });

  it('is not saved when it could hold a thousands separator', async () => {
    const { store } = await openLogSheet();

    await enterText('Amount', '1,000');
    await pressButton('Save');

    expect(screen.getByText(/could mean 1000 or 1/)).toBeOnTheScreen();
    expect(listDoses(store)).toEqual([]);
  });

  it('in another unit shows that the total is not checked', async () => {
    await openLogSheet({ dailyMax: 6 });

    await pressButton(/change unit/);
    await pressControl('radio', 'mg');

    expect(screen.getByText('Mixed units – total not checked')).toBeOnTheScreen();
  });
});

describe('time', () => {
  it('is the moment of Save when Now is untouched', async () => {
    const { store } = await openLogSheet();
    jest.setSystemTime(NOW + 40 * MINUTE_MS);

    await pressButton('Save 2 tablets');

    expect(listDoses(store).map(getMinutesAfterNow)).toEqual([40]);
  });

  it('can be backdated with a chip', async () => {
    const { store } = await openLogSheet();

    await pressControl('radio', /^30m ago/);
    await pressButton('Save 2 tablets');

    expect(listDoses(store).map(getMinutesAfterNow)).toEqual([-30]);
  });

  it('is not saved when it is in the future', async () => {
    const { store } = await openLogSheet();

    await pickDateTime(/Date and time/, '2027-01-09T21:00');
    await pressButton('Save 2 tablets');

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(listDoses(store)).toEqual([]);
  });
});

describe('a double tap on Save', () => {
  it('logs one dose', async () => {
    const { store } = await openLogSheet();
    const saveButton = screen.getByRole('button', { name: 'Save 2 tablets' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(100);
    fireEvent.press(saveButton);
    await settleApp();

    expect(listDoses(store)).toHaveLength(1);
  });

  it('does not confirm the warning', async () => {
    const { store } = await openLogSheet({ minIntervalHours: 6 }, [{ hoursAgo: 2 }]);

    await userEvent.press(screen.getByRole('button', { name: 'Save 2 tablets' }));
    await advanceTime(100);
    await pressButton('Log anyway');

    expect(listDoses(store)).toHaveLength(1);
  });
});

it('returns to the fields, with their input, when the warning is cancelled', async () => {
  await openLogSheet({ dailyMax: 2 }, [{ hoursAgo: 2 }]);
  await enterText('Note', 'Sore back');
  await pressButton('Save 2 tablets');

  await pressButton('Cancel');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sore back');
});

it('keeps the input and says so when the commit fails', async () => {
  const { services } = await openLogSheet();
  await enterText('Note', 'Sore back');
  services.storage.failWhen(({ type }) => type === 'write');

  await pressButton('Save 2 tablets');

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Sore back');
});

it('asks before it discards a typed note', async () => {
  await openLogSheet();
  await enterText('Note', 'Sore back');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('offers an earlier reason as a chip', async () => {
  const { store } = await openLogSheet({}, [{ hoursAgo: 30, indication: 'Back pain' }]);

  await pressControl('radio', 'Back pain');
  await pressButton('Save 2 tablets');

  expect(listDoses(store).map((dose) => dose.indication)).toEqual(['Back pain', 'Back pain']);
});

it('takes a new reason after "Other…"', async () => {
  const { store } = await openLogSheet({}, [{ hoursAgo: 30, indication: 'Back pain' }]);

  await pressControl('radio', 'Other…');
  await enterText('Reason', 'Toothache');
  await pressButton('Save 2 tablets');

  expect(listDoses(store).at(-1).indication).toBe('Toothache');
});
