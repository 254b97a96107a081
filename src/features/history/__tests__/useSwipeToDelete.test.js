import { act, renderHook } from '@testing-library/react-native';

import { AppContext } from 'contexts/AppContext';
import { useSwipeToDelete } from 'features/history/useSwipeToDelete';
import { createFakeServices } from 'test/fakes/createFakeServices';

beforeEach(() => jest.useFakeTimers());

/** Resolves with the ids that a full swipe deletes, when the row shows startItemId and then endItemId. */
async function swipeRow(startItemId, endItemId) {
  const deletedIds = [];
  const context = { services: createFakeServices() };
  const { result, rerender } = renderHook((itemId) => useSwipeToDelete(itemId, async () => deletedIds.push(itemId)), {
    initialProps: startItemId,
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });

  await act(async () => result.current.gesture.handlers.onStart());
  rerender(endItemId);
  result.current.gesture.handlers.onEnd({ translationX: -200 }, true);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return deletedIds;
}

it('deletes the swiped item', async () => {
  expect(await swipeRow('first', 'first')).toEqual(['first']);
});

it('deletes nothing if the list reused the row during the swipe', async () => {
  expect(await swipeRow('first', 'second')).toEqual([]);
});
