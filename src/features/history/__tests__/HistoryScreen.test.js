import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HISTORY_PAGE_SIZE } from 'domain/history/historyPage';
import { selectMedication } from 'store/selectors';
import { buildDose, buildMedication, buildStockEvent } from 'test/builders';
import { listDoses } from 'test/createTestStore';
import { enterText, openTab, pickDateTime, pressButton, pressControl, renderApp, settleApp } from 'test/renderApp';

const SEARCH_LABEL = 'Search names and notes';
const IBUPROFEN_ROW = 'Ibuprofen, 1:40 PM, 2 tablets, With toast';
const INHALER_ROW = 'Inhaler, 3:40 PM, 2 puffs, from watch';

const ibuprofen = buildMedication({ stock: 18, minIntervalHours: 6 });
const inhaler = buildMedication({ nickname: 'Inhaler', clinicalName: 'albuterol', unit: 'puff' });
const ibuprofenDose = buildDose(ibuprofen, { hoursAgo: 2, note: 'With toast' });
const inhalerDose = buildDose(inhaler, { hoursAgo: 48, source: 'watch' });

async function openHistory(collections) {
  const app = await renderApp({
    medications: [ibuprofen, inhaler],
    doseEvents: [ibuprofenDose, inhalerDose],
    stockEvents: [buildStockEvent(ibuprofen, { hoursAgo: 2, reason: 'dose', delta: -2, doseId: ibuprofenDose.id })],
    ...collections,
  });
  await openTab('History');
  return app;
}

function listDoseRowNames() {
  return screen.queryAllByHintText('Edits this dose').map((row) => row.props.accessibilityLabel);
}

async function runDeleteAction(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await settleApp();
}

async function swipeOnlyRow(lastEvent) {
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, lastEvent];
  await act(async () => fireGestureHandler(getByGestureTestId('swipeToDelete'), events));
  await settleApp();
}

it('offers to add a medication when there is none', async () => {
  await openHistory({ medications: [], doseEvents: [], stockEvents: [] });

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add medication' })).toBeOnTheScreen();
});

it('lists a refill', async () => {
  await openHistory({ stockEvents: [buildStockEvent(inhaler, { delta: 200 })] });

  expect(screen.getByText('Refill · +200 puffs')).toBeOnTheScreen();
});

it('marks only the dose that crosses a limit', async () => {
  await openHistory({ doseEvents: [ibuprofenDose, buildDose(ibuprofen)] });

  expect(listDoseRowNames()).toEqual(['Ibuprofen, 3:40 PM, 2 tablets, Sooner than your spacing', IBUPROFEN_ROW]);
});

it('widens a search with no matches to all medications', async () => {
  await openHistory();
  await pressControl('radio', 'Inhaler');
  await enterText(SEARCH_LABEL, 'toast');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Search all history');

  expect(listDoseRowNames()).toEqual([IBUPROFEN_ROW]);
});

it('starts the list at a picked date', async () => {
  await openHistory();

  await pressButton('Go to a date');
  await pickDateTime(/Latest date shown/, '2027-01-07');

  expect(listDoseRowNames()).toEqual([INHALER_ROW]);
});

it('loads the earlier months when the end of the list is reached', async () => {
  const recentDoses = Array.from({ length: HISTORY_PAGE_SIZE }, (_, index) => buildDose(inhaler, { hoursAgo: index }));
  await openHistory({ doseEvents: [...recentDoses, buildDose(inhaler, { hoursAgo: 2000 })] });
  expect(screen.queryByText(/^Tap a dose to edit it/)).toBeNull();

  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'endReached');
  await settleApp();

  expect(screen.getByText(/^Tap a dose to edit it/)).toBeOnTheScreen();
});

it('replaces the filter when another screen opens a medication’s history', async () => {
  await openHistory();
  await enterText(SEARCH_LABEL, 'toast');

  await openTab('Medications');
  await pressButton(/^Inhaler\./);
  await pressButton('See all');

  expect(listDoseRowNames()).toEqual([INHALER_ROW]);
});

it('returns to All when the selected medication is deleted', async () => {
  const { store } = await openHistory();
  await pressControl('radio', 'Inhaler');

  await act(() => store.getState().deleteMedication(inhaler.id));

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(listDoseRowNames()).toEqual([IBUPROFEN_ROW]);
});

it('shows the changes that were made while the tab was hidden', async () => {
  const { store } = await openHistory();
  await openTab('Settings');
  await act(() => store.getState().deleteMedication(inhaler.id));
  await pressControl('radio', 'Dark');

  await openTab('History');

  expect(listDoseRowNames()).toEqual([IBUPROFEN_ROW]);
});

it('shows an edited amount in the row', async () => {
  await openHistory();

  await pressButton(IBUPROFEN_ROW);
  await enterText(/^Amount/, '1');
  await pressButton('Save 1 tablet');

  expect(listDoseRowNames()).toContain('Ibuprofen, 1:40 PM, 1 tablet, With toast');
});

it('deletes a dose and gives its stock back after a long swipe', async () => {
  const { store } = await openHistory({ doseEvents: [ibuprofenDose] });

  await swipeOnlyRow({ translationX: -200, state: State.END });

  expect(listDoses(store)).toEqual([]);
  expect(selectMedication(store.getState(), ibuprofen.id).stock).toBe(20);
});

it.each([
  ['a short swipe', { translationX: -60, state: State.END }],
  ['a long swipe that the system cancels', { translationX: -200, state: State.CANCELLED }],
])('keeps the dose after %s', async (_, lastEvent) => {
  const { store } = await openHistory({ doseEvents: [ibuprofenDose] });

  await swipeOnlyRow(lastEvent);

  expect(listDoses(store)).toEqual([ibuprofenDose]);
});

it('undoes a deletion by the accessibility action', async () => {
  await openHistory({ doseEvents: [ibuprofenDose] });
  await runDeleteAction(IBUPROFEN_ROW);
  expect(listDoseRowNames()).toEqual([]);

  await pressButton('Undo');

  expect(listDoseRowNames()).toEqual([IBUPROFEN_ROW]);
});

it('keeps the dose and shows the error when a deletion cannot be saved', async () => {
  const { services, store } = await openHistory();
  services.storage.failWhen(({ type }) => type === 'write');

  await runDeleteAction(IBUPROFEN_ROW);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(listDoses(store)).toHaveLength(2);
});
