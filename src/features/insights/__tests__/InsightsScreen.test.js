import { act, fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from 'navigation/TabBar';
import { buildDose, buildMedication, NOW } from 'test/builders';
import { advanceTime, openTab, pressButton, pressControl, renderApp, settleApp } from 'test/renderApp';
import { DAY_MS, MINUTE_MS } from 'utils/time';

const ibuprofen = buildMedication({ dailyMax: 6 });
const inhaler = buildMedication({ nickname: 'Inhaler', unit: 'puff' });
const medications = [ibuprofen, inhaler];
const RECENT_DOSES = [buildDose(ibuprofen), buildDose(ibuprofen, { hoursAgo: 24, amount: 1 }), buildDose(inhaler)];

async function renderInsights(doseEvents = RECENT_DOSES) {
  const app = await renderApp({ medications, doseEvents });
  await openTab('Insights');
  return app;
}

const getChart = (name = /^Daily totals/) => screen.getByRole('adjustable', { name });

function performAction(chart, actionName) {
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Sends a responder event at x in a chart whose origin is at (33, 300) on the page. */
function sendTouch(eventName, x) {
  fireEvent(getChart(), eventName, { nativeEvent: { locationX: x, locationY: 40, pageX: x + 33, pageY: 340 } });
}

it('shows an empty state before the first dose', async () => {
  await renderInsights([]);

  expect(screen.getByText('No doses to chart yet')).toBeOnTheScreen();
});

it('summarises the chosen medication and range for a screen reader', async () => {
  await renderInsights();

  await pressControl('radio', 'Ibuprofen');
  await pressControl('radio', '7 days');

  expect(getChart()).toHaveAccessibleName(
    'Daily totals. 3 tablets in 7 days. The most was 2 tablets, on January 9. The maximum you set is 6 tablets.',
  );
  expect(screen.getByLabelText('Average, 0.4 tablets a day')).toBeOnTheScreen();
});

it('selects the nearest day on a tap, and leads to History', async () => {
  await renderInsights();

  sendTouch('responderGrant', 0);
  sendTouch('responderRelease', 0);
  await pressButton('Fri, Dec 11, No doses, History');

  expect(screen.getByRole(TAB_ROLE, { name: 'History' })).toBeSelected();
});

it('moves the selection only once a touch has moved sideways', async () => {
  await renderInsights();

  sendTouch('responderGrant', 100);
  sendTouch('responderMove', 103);
  expect(screen.queryByRole('button', { name: /, History$/ })).not.toBeOnTheScreen();

  sendTouch('responderMove', 5000);
  expect(screen.getByRole('button', { name: 'Today, 2 doses, History' })).toBeOnTheScreen();
});

it('steps through the days of the heatmap with accessibility actions', async () => {
  await renderInsights();

  performAction(getChart(/^Doses a day/), 'decrement');

  expect(getChart(/^Doses a day/)).toHaveAccessibilityValue({ text: 'Yesterday, 1 dose' });
});

it('opens History on the activate action', async () => {
  await renderInsights();

  performAction(getChart(), 'activate');
  await settleApp();

  expect(screen.getByRole(TAB_ROLE, { name: 'History' })).toBeSelected();
});

it('moves the range when the date changes', async () => {
  await renderInsights();

  jest.setSystemTime(NOW + DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(getChart()).toHaveAccessibilityValue({ text: 'Today, No doses' });
});

it('offers the shortest range that has a dose when the chosen one has none', async () => {
  await renderInsights([buildDose(ibuprofen, { hoursAgo: 30 * 24 })]);
  expect(screen.getByText('The last one was on Dec 10, 2026.')).toBeOnTheScreen();

  await pressButton('Show 90 days');

  expect(getChart(/1 dose in 90 days/)).toBeOnTheScreen();
});

it('says that mixed units are charted by dose count', async () => {
  await renderInsights([buildDose(ibuprofen), buildDose(ibuprofen, { amount: 400, unit: 'mg' })]);

  await pressControl('radio', 'Ibuprofen');

  expect(screen.getByText('Mixed units, so the bars count doses.')).toBeOnTheScreen();
});

it('charts an archived medication', async () => {
  const { store } = await renderInsights();
  await act(() => store.getState().updateMedication(inhaler.id, { archived: true }));

  await pressControl('radio', 'Inhaler (archived)');

  expect(getChart(/2 puffs in 30 days/)).toBeOnTheScreen();
});

it('returns to All when the chosen medication is deleted', async () => {
  const { store } = await renderInsights();
  await pressControl('radio', 'Ibuprofen');

  await act(() => store.getState().deleteMedication(ibuprofen.id));

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it('opens on the medication whose detail screen led to it', async () => {
  await renderApp({ medications, doseEvents: RECENT_DOSES });
  await pressButton(/^Inhaler\./);
  expect(getChart(/^Last 30 days\. 2 puffs/)).toBeOnTheScreen();

  await pressButton('Insights');

  expect(screen.getByRole('radio', { name: 'Inhaler' })).toBeChecked();
});
