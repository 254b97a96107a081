import { createTimeSlicer } from 'utils/timeSlicing';

beforeEach(() => jest.useFakeTimers());

it('does not yield within a slice', async () => {
  const onYield = jest.fn();

  await createTimeSlicer(onYield)(0.5);

  expect(onYield).not.toHaveBeenCalled();
});

it('reports progress and lets a pending timer run once a slice has ended', async () => {
  const steps = [];
  const reportProgress = createTimeSlicer((fraction) => steps.push(fraction));
  jest.setSystemTime(Date.now() + 100);
  setTimeout(() => steps.push('timer'), 0);

  reportProgress(0.5).then(() => steps.push('resumed'));
  await jest.runAllTimersAsync();

  expect(steps).toEqual([0.5, 'timer', 'resumed']);
});
