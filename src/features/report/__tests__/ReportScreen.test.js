import { screen } from '@testing-library/react-native';

import { buildDose, buildMedication } from 'test/builders';
import { openTab, pickDateTime, pressButton, pressControl, renderApp } from 'test/renderApp';

const ibuprofen = buildMedication();
const inhaler = buildMedication({ nickname: 'Inhaler', unit: 'puff' });
const doseEvents = [buildDose(ibuprofen, { note: 'Felt dizzy' }), buildDose(inhaler, { hoursAgo: 48 })];

async function renderReport(filterName = 'All') {
  const { services } = await renderApp({ medications: [ibuprofen, inhaler], doseEvents });
  await openTab('Insights');
  await pressControl('radio', filterName);
  await pressButton('Report for your doctor');
  return services;
}

it('shares a PDF of 90 days, without notes, by default', async () => {
  const { files, printer } = await renderReport();

  await pressButton('Share PDF');

  expect(files.sharedFiles).toMatchObject([{ fileName: 'sincedose-report-2026-10-12-to-2027-01-09.pdf' }]);
  expect(printer.printedDocuments[0]).toContain('Every dose (2)');
  expect(printer.printedDocuments[0]).not.toContain('Felt dizzy');
});

it('starts with only the medication that Insights shows', async () => {
  await renderReport('Inhaler');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Inhaler, 1 dose');
});

it('shares a CSV of the chosen dates, with notes when they are switched on', async () => {
  const { files } = await renderReport();

  await pressControl('radio', 'Custom');
  await pickDateTime(/^From,/, '2027-01-08');
  await pressControl('switch', /^Include notes/);
  await pressControl('radio', 'CSV');
  await pressButton('Share CSV');

  expect(files.sharedFiles).toMatchObject([{ mimeType: 'text/csv', text: expect.stringContaining('Felt dizzy') }]);
  expect(files.sharedFiles[0].text).not.toContain('Inhaler');
});

it('shares nothing without a medication', async () => {
  const { files } = await renderReport();

  await pressControl('checkbox', 'All medications');
  await pressButton('Share PDF');

  expect(screen.getByText('Choose at least one medication.')).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

it('shows an error as soon as the dates are reversed', async () => {
  await renderReport();

  await pressControl('radio', 'Custom');
  await pickDateTime(/^To,/, '2026-10-11');

  expect(screen.getByText('Choose a date on or after the From date.')).toBeOnTheScreen();
});

it('shows a failure to print', async () => {
  const { printer } = await renderReport();
  printer.isFailing = true;

  await pressButton('Share PDF');

  expect(screen.getByText('The report couldn’t be shared. Try again.')).toBeOnTheScreen();
});
