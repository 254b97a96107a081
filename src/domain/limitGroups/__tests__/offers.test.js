import { createAppData } from 'domain/appData';
import { listSharedLimitOffers } from 'domain/limitGroups/offers';
import { buildDose, buildLimitGroup, buildMedication, NOW } from 'test/builders';

const tylenol = buildMedication({ clinicalName: 'acetaminophen 500 MG Oral Tablet [Tylenol]' });
const norco = buildMedication({ clinicalName: 'acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet' });
const ibuprofen = buildMedication();

/** Returns the offers for the first of medications. */
function listOffers(medications, collections) {
  return listSharedLimitOffers(createAppData({ medications, ...collections }), medications[0], NOW);
}

it('offers a new group for the medications that list the same ingredient', () => {
  expect(listOffers([tylenol, norco, ibuprofen])).toEqual([
    { ingredient: 'acetaminophen', medications: [tylenol, norco], group: null },
  ]);
});

it('makes no offer for a shared salt or dose form', () => {
  const names = ['cetirizine hydrochloride 10 MG Oral Tablet', 'metformin hydrochloride 500 MG Oral Tablet'];

  expect(listOffers(names.map((clinicalName) => buildMedication({ clinicalName })))).toEqual([]);
});

it('finds the ingredient of another medication inside a typed name', () => {
  const typed = buildMedication({ clinicalName: 'Boots paracetamol caplets' });

  expect(listOffers([typed, norco])).toMatchObject([{ ingredient: 'acetaminophen' }]);
});

it('makes one offer for each shared ingredient', () => {
  const combination = buildMedication({ clinicalName: 'acetaminophen 250 MG / ibuprofen 125 MG Oral Tablet' });

  expect(listOffers([combination, tylenol, ibuprofen])).toMatchObject([
    { ingredient: 'acetaminophen' },
    { ingredient: 'ibuprofen' },
  ]);
});

it('makes no offer when a group already holds the medications', () => {
  expect(listOffers([tylenol, norco], { limitGroups: [buildLimitGroup([tylenol, norco])] })).toEqual([]);
});

it('offers the existing group to a third product', () => {
  const third = buildMedication({ clinicalName: 'acetaminophen 325 MG Oral Tablet' });
  const group = buildLimitGroup([tylenol, norco]);

  expect(listOffers([third, tylenol, norco], { limitGroups: [group] })).toMatchObject([{ group }]);
});

it('does not take a group of different drugs for the group of one ingredient', () => {
  const medications = [tylenol, norco, ibuprofen];

  expect(listOffers(medications, { limitGroups: [buildLimitGroup(medications)] })).toMatchObject([{ group: null }]);
});

it.each([
  [23, 1],
  [25, 0],
])('for an archived medication last taken %i hours ago makes %i offers', (hoursAgo, offerCount) => {
  const archived = { ...norco, archived: true };

  expect(listOffers([tylenol, archived], { doseEvents: [buildDose(archived, { hoursAgo })] })).toHaveLength(offerCount);
});
