import { listCompletions } from 'domain/drugs/completions';

const DISPLAY_NAMES = ['glipiZIDE / metFORMIN', 'metFORMIN / SITagliptin', 'metFORMIN hydrochloride', 'metFORMIN'];

it('lists the names that start with the query, with combinations last', () => {
  expect(listCompletions(DISPLAY_NAMES, 'metf')).toEqual([
    'metformin',
    'metformin hydrochloride',
    'metformin / sitagliptin',
  ]);
});

it('ignores case and extra spaces', () => {
  expect(listCompletions(DISPLAY_NAMES, ' Metformin  HYD')).toEqual(['metformin hydrochloride']);
});

it('finds a whole name that is followed by a strength', () => {
  expect(listCompletions(DISPLAY_NAMES, 'metformin 500mg')).toEqual(['metformin']);
});

it.each(['metfromin', 'metforminx'])('does not guess a name for "%s"', (query) => {
  expect(listCompletions(DISPLAY_NAMES, query)).toEqual([]);
});

it('returns at most 12 names', () => {
  const displayNames = Array.from({ length: 50 }, (_, index) => `name ${index}`);

  expect(listCompletions(displayNames, 'na')).toHaveLength(12);
});
