import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton, pressControl, renderApp } from 'test/renderApp';

const SEARCH_LABEL = 'Search by name or brand';
const IBUPROFEN_ROW = { name: 'ibuprofen 200 MG, Oral Tablet' };

async function openSearch() {
  const { services } = await renderApp();
  await pressButton('Add medication');
  return services.drugSearch;
}

it('makes no request for one character', async () => {
  const drugSearch = await openSearch();
  const loadDisplayNames = jest.spyOn(drugSearch, 'loadDisplayNames');

  await enterText(SEARCH_LABEL, 'i ');

  expect(drugSearch.queriedNames).toEqual([]);
  expect(loadDisplayNames).not.toHaveBeenCalled();
});

it('searches 300 ms after the last keystroke', async () => {
  const drugSearch = await openSearch();

  for (const text of ['adv', 'advil']) {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
    await advanceTime(299);
  }
  expect(drugSearch.queriedNames).toEqual([]);

  await advanceTime(1);
  expect(drugSearch.queriedNames).toEqual(['advil']);
});

it('cancels an older request and ignores its late response', async () => {
  const drugSearch = await openSearch();
  const olderRequest = {};
  jest
    .spyOn(drugSearch, 'findConcepts')
    .mockImplementationOnce(
      (_, { signal }) => new Promise((resolve) => Object.assign(olderRequest, { signal, resolve })),
    );
  await enterText(SEARCH_LABEL, 'tylenol');

  await enterText(SEARCH_LABEL, 'ibup');
  await act(async () => olderRequest.resolve([]));

  expect(olderRequest.signal.aborted).toBe(true);
  expect(screen.getByRole('button', IBUPROFEN_ROW)).toBeOnTheScreen();
});

it('keeps searching for a prefix until the display names arrive', async () => {
  const drugSearch = await openSearch();
  const download = {};
  drugSearch.loadDisplayNames = () => new Promise((resolve) => Object.assign(download, { resolve }));

  await enterText(SEARCH_LABEL, 'ibup');
  expect(screen.getByText('Searching…')).toBeOnTheScreen();

  await act(async () => download.resolve(['ibuprofen']));
  expect(screen.getByRole('button', IBUPROFEN_ROW)).toBeOnTheScreen();
});

it('finds a whole name when the display names cannot be loaded', async () => {
  const drugSearch = await openSearch();
  jest.spyOn(drugSearch, 'loadDisplayNames').mockRejectedValue(new Error('Injected failure'));

  await enterText(SEARCH_LABEL, 'Ibuprofen ');

  expect(screen.getByRole('button', IBUPROFEN_ROW)).toBeOnTheScreen();
});

it('shows "No matches" for a selected completion that has no products', async () => {
  await openSearch();
  await enterText(SEARCH_LABEL, 'ibup');

  await pressControl('radio', 'ibuprofen lysine');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('searches again on "Try again"', async () => {
  const drugSearch = await openSearch();
  drugSearch.setMode('failure');
  await enterText(SEARCH_LABEL, 'ibup');
  drugSearch.setMode('results');

  await pressButton('Try again');

  expect(screen.getByRole('button', IBUPROFEN_ROW)).toBeOnTheScreen();
});

it('shows the rest of a long list on "Show more"', async () => {
  const drugSearch = await openSearch();
  drugSearch.findConcepts = async () =>
    Array.from({ length: 32 }, (_, index) => ({ rxcui: String(index), name: `ibuprofen ${index + 1} MG Oral Tablet` }));
  await enterText(SEARCH_LABEL, 'ibup');

  await pressButton('Show more (2 left)');

  expect(screen.getByText('ibuprofen 32 MG')).toBeOnTheScreen();
});

it('carries the typed text into manual entry', async () => {
  await openSearch();
  await enterText(SEARCH_LABEL, 'Nurofen Plus');

  await pressButton('Enter manually');

  expect(screen.getByLabelText('Clinical name')).toHaveDisplayValue('Nurofen Plus');
});
