import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { convertForeignBackup } from 'domain/importers/convertForeignBackup';
import { DAILY_BACKUP_DELAY_MS } from 'features/backup/useDailyBackup';
import { buildExportText, corruptShard } from 'test/backupHelpers';
import { buildDose, buildMedication, getTimestampHoursAgo } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import medTimerBackup from 'test/fixtures/medTimerBackup.json';
import {
  advanceTime,
  launchApp,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from 'test/renderApp';

const medications = ['Ibuprofen', 'Inhaler', 'Migraine'].map((nickname) => buildMedication({ nickname }));
const doseEvents = range(10).map((index) => buildDose(medications[index % 3], { hoursAgo: 1 + index * 13 }));

async function pickFile(services, text) {
  services.files.setPickedFile({ text });
  await openTab('Settings');
  await pressButton(/^Import JSON/);
}

/** Returns the geometry and colour of each shape in the charts of the Insights tab. */
async function readChartShapes() {
  await openTab('Insights');
  const shapes = screen.getAllByRole('adjustable').flatMap((chart) => chart.findAll(({ type }) => /^RNSVG/.test(type)));
  return shapes.map(({ props: { d, x, y, height, fill } }) => ({ d, x, y, height, fill }));
}

/** The action starts only after its sheet has closed. */
async function pressSheetAction(name) {
  await pressButton(name);
  await settleApp();
}

async function renderBackedUpApp() {
  const context = await renderApp({ medications, doseEvents });
  await advanceTime(DAILY_BACKUP_DELAY_MS);
  return context;
}

async function launchWithCorruptDoses() {
  const { services } = await renderBackedUpApp();
  screen.unmount();
  await corruptShard(services.storage, 'doseEvents');
  return launchApp(services);
}

it('check 10: gives the same counts and charts after export, reinstall and import with Replace', async () => {
  const original = await renderApp({ medications, doseEvents });
  const originalShapes = await readChartShapes();
  await openTab('Settings');
  await pressButton(/^Export JSON/);
  screen.unmount();

  const { services } = await launchApp();
  await pressButton('Accept and continue');
  await pickFile(services, original.services.files.sharedFiles[0].text);
  expect(screen.getByLabelText('3 medications')).toBeOnTheScreen();
  expect(screen.getByLabelText('10 doses')).toBeOnTheScreen();
  await pressButton('Replace my data');

  expect(screen.getByText('You have 3 medications and 10 doses.')).toBeOnTheScreen();
  await pressButton('Done');
  expect(originalShapes.length).toBeGreaterThan(30);
  expect(await readChartShapes()).toEqual(originalShapes);
});

it('check 11: shows "Unsupported file" for malformed JSON and changes nothing', async () => {
  const { services, store } = await renderApp({ medications, doseEvents });
  const { data } = store.getState();

  await pickFile(services, '{"app": "sincedose", "medications": [');

  expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
  expect(screen.getByText(/isn’t valid JSON/)).toBeOnTheScreen();
  expect(store.getState().data).toBe(data);
});

it('check 12: applies a font to every tab, also after a restart', async () => {
  async function expectLexendOnEveryTab() {
    for (const name of ['Medications', 'History', 'Insights', 'Reminders', 'Settings']) {
      await openTab(name);
      expect(screen.getByRole('heading', { name })).toHaveStyle({ fontFamily: 'LexendSemiBold' });
    }
  }
  const { services } = await renderApp();
  await openTab('Settings');
  await pressButton(/^Font/);

  await pressControl('radio', 'Lexend');
  await pressButton('Back');

  await expectLexendOnEveryTab();
  screen.unmount();
  await launchApp(services);
  await expectLexendOnEveryTab();
});

describe('the import preview', () => {
  it('warns of newer doses that Replace would remove', async () => {
    const { services } = await renderApp({ medications, doseEvents });
    await pickFile(services, buildExportText({ medications, exportedAt: getTimestampHoursAgo(20) }));

    await pressControl('radio', /^Replace/);

    expect(screen.getByText('2 newer doses will be removed')).toBeOnTheScreen();
  });

  it('lists what the conversion of another app’s file changed', async () => {
    const { services } = await renderApp();

    await pickFile(services, JSON.stringify(medTimerBackup));

    expect(screen.getByText('From MedTimer')).toBeOnTheScreen();
    expect(screen.getByText(convertForeignBackup(medTimerBackup).notices[0])).toBeOnTheScreen();
  });
});

it('writes the daily backup only after the first screen has been shown', async () => {
  const { services } = await renderApp({ medications });
  expect(screen.getByRole('button', { name: 'Log Ibuprofen' })).toBeOnTheScreen();
  expect(await services.files.listBackups()).toHaveLength(0);

  await advanceTime(DAILY_BACKUP_DELAY_MS);

  expect(await services.files.listBackups()).toHaveLength(1);
});

describe('a backup in the list', () => {
  async function actOnLatestBackup(actionName) {
    await openTab('Settings');
    await pressButton('Backups, 1 saved · latest today');
    await pressButton(/^Today, 3:40 PM/);
    await pressSheetAction(actionName);
  }

  it('can be restored', async () => {
    const { store } = await renderBackedUpApp();
    await longPressButton('Log Ibuprofen');

    await actOnLatestBackup(/^Restore/);
    await pressButton('Replace and remove 1 dose');

    expect(listDoses(store)).toHaveLength(10);
  });

  it('can be shared', async () => {
    const { services } = await renderBackedUpApp();

    await actOnLatestBackup(/^Share/);

    const [text] = services.files.backupTexts.values();
    expect(services.files.sharedFiles).toEqual([
      { fileName: 'sincedose-2027-01-09.json', mimeType: 'application/json', text },
    ]);
  });

  it('can be deleted', async () => {
    await renderBackedUpApp();

    await actOnLatestBackup('Delete');
    await pressButton('Delete backup');

    expect(screen.getByText('No backups on this phone')).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  it('restores a backup and opens the app', async () => {
    const { store } = await launchWithCorruptDoses();
    await pressButton(/^Restore a backup/);
    await pressButton(/^Today, 3:40 PM/);
    await pressSheetAction(/^Restore,/);

    await pressButton('Merge with my data');

    expect(screen.getByRole('button', { name: 'Log Ibuprofen' })).toBeOnTheScreen();
    expect(listDoses(store)).toHaveLength(10);
  });

  it('starts empty after a confirmation', async () => {
    await launchWithCorruptDoses();

    await pressButton(/^Start empty/);
    await pressButton('Back up and start empty');

    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  });

  it('locks the app when Try again reads that app lock is on', async () => {
    const { services } = await renderApp({ medications, preferences: { appLockEnabled: true, autoBackup: false } });
    screen.unmount();
    services.authentication.setResult('failure');
    services.storage.failWhen(() => true);
    await launchApp(services);
    services.storage.stopFailing();

    await pressButton('Try again');

    expect(screen.getByText('Sincedose is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Ibuprofen')).not.toBeOnTheScreen();
  });
});

it('returns to the first run after Erase all data', async () => {
  await renderApp({ medications, doseEvents });
  await openTab('Settings');

  await pressButton('Erase all data');
  await pressButton('Erase everything');
  await pressButton('Accept and continue');

  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

it.each(['Export now', 'Dismiss'])('hides the export prompt after "%s"', async (buttonName) => {
  await renderApp({ medications, doseEvents: [buildDose(medications[0], { hoursAgo: 31 * 24 })] });

  await pressButton(buttonName);

  expect(screen.queryByText('Keep a copy of your history')).not.toBeOnTheScreen();
});
