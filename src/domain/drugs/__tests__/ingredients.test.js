import { listIngredients, mentionsIngredient } from 'domain/drugs/ingredients';

it.each([
  ['acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet [Norco]', ['acetaminophen', 'hydrocodone']],
  ['100 ML acetaminophen 10 MG/ML / ibuprofen 3 MG/ML Injection', ['acetaminophen', 'ibuprofen']],
  ['Osmotic 24 HR metformin hydrochloride 500 MG Extended Release Oral Tablet', ['metformin']],
  ['Duo XR (linagliptin 2.5 MG / metformin HCl 1000 MG) Oral Tablet', ['duo xr', 'linagliptin', 'metformin']],
  ['{12 (aspirin 325 MG Oral Tablet) / 6 (caffeine 200 MG Oral Tablet) } Pack', ['aspirin', 'caffeine']],
  ['guaifenesin 200 MG / phenylephrine… Oral Tablet', ['guaifenesin', 'phenylephrine']],
  ['magnesium citrate 100 MG Oral Tablet', ['magnesium citrate']],
  ['Paracetamol 500mg + Codeine 8mg', ['paracetamol', 'codeine']],
  ['Ibuprofen syrup 100 mg/5 ml', ['ibuprofen']],
  ['Ibuprofen (tablets)', ['ibuprofen']],
  ['Claritin 24 hr tablets', ['claritin']],
  ['St. John’s wort', ["st. john's wort"]],
])('reads the ingredients of "%s"', (clinicalName, expected) => {
  expect(listIngredients(clinicalName)).toEqual(expected);
});

it('matches another name of the same ingredient', () => {
  expect(mentionsIngredient('Paracetamol 500mg', 'acetaminophen')).toBe(true);
});

it('does not match part of a word', () => {
  expect(mentionsIngredient('pseudoephedrine 30 MG Oral Tablet', 'ephedrine')).toBe(false);
});
