import * as fc from 'fast-check';

import { createProduct, listRankedProducts } from 'domain/drugs/products';
import { buildMedication } from 'test/builders';

const LONG_NAME =
  'acetaminophen 325 MG / dextromethorphan hydrobromide 10 MG / guaifenesin 200 MG / ' +
  'phenylephrine hydrochloride 5 MG Oral Tablet [Coldaway]';
const PACK_NAME = '{12 (ibuprofen 200 MG Oral Tablet) / 12 (ibuprofen 400 MG Oral Tablet) } Pack [Duo]';

function getFields(name, synonym = '') {
  return createProduct({ rxcui: '1', name, synonym }).fields;
}

function rankNames(names, query) {
  const concepts = names.map((name, index) => ({ rxcui: String(index), name }));
  return listRankedProducts(concepts, query).map((product) => product.fields.clinicalName);
}

describe('createProduct', () => {
  it('fills in the name, concept id, strength and form, and no dose or limit', () => {
    expect(getFields('ibuprofen 200 MG Oral Tablet')).toEqual({
      clinicalName: 'ibuprofen 200 MG Oral Tablet',
      conceptId: '1',
      strength: '200 mg',
      form: 'Oral Tablet',
    });
  });

  it.each([
    ['8 HR acetaminophen 650 MG Extended Release Oral Tablet [Tylenol]', '650 mg', 'Extended Release Oral Tablet'],
    ['2 ML ibuprofen 10 MG/ML Injection', '10 mg/mL', 'Injection'],
    ['200 ACTUAT albuterol 0.09 MG/ACTUAT Metered Dose Inhaler', '0.09 mg/actuation', 'Metered Dose Inhaler'],
    ['polyethylene glycol 3350 17000 MG Powder for Oral Solution', '17000 mg', 'Powder for Oral Solution'],
    ['ibuprofen 800 MG Oral Tablet [Samson 8]', '800 mg', 'Oral Tablet'],
    ['acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet', null, 'Oral Tablet'],
    [PACK_NAME, null, null],
    ['a name of another shape', null, null],
  ])('reads "%s" as strength %p and form %p', (name, strength, form) => {
    expect(getFields(name)).toMatchObject({ strength, form });
  });

  it('lists and saves a name over 120 characters under its synonym', () => {
    const synonym = 'Coldaway Oral Tablet';

    const product = createProduct({ rxcui: '1', name: LONG_NAME, synonym });

    expect(product).toMatchObject({ title: synonym, fields: { clinicalName: synonym } });
  });

  it('shortens visibly and keeps the form and brand when the synonym is also too long', () => {
    expect(getFields(LONG_NAME, LONG_NAME).clinicalName).toBe(
      'acetaminophen 325 MG / dextromethorphan hydrobromide 10 MG / guaifenesin 200 MG / phenylephrine… ' +
        'Oral Tablet [Coldaway]',
    );
  });

  it('returns the fields of a valid medication for any name', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom('5 MG', '/', 'Oral Tablet', '[Brand]', '} Pack', '24 HR', 'x'.repeat(130)),
      fc.stringMatching(/^[!-~]{1,40}$/),
    );
    const nameArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 12 }).map((words) => words.join(' '));

    fc.assert(
      fc.property(nameArbitrary, nameArbitrary, (name, synonym) => {
        expect(() => buildMedication(getFields(name, synonym))).not.toThrow();
      }),
    );
  });
});

describe('listRankedProducts', () => {
  it('orders single ingredients, then combinations, then packs, with generic tablets first by strength', () => {
    const expectedNames = [
      'ibuprofen 200 MG Oral Tablet',
      'ibuprofen 1000 MG Oral Tablet',
      'ibuprofen 200 MG Oral Capsule',
      '2 ML ibuprofen 10 MG/ML Injection',
      'ibuprofen 200 MG Oral Tablet [Advil]',
      'famotidine 26.6 MG / ibuprofen 800 MG Oral Tablet',
      PACK_NAME,
    ];

    expect(rankNames([...expectedNames].reverse(), 'ibup')).toEqual(expectedNames);
  });

  it('puts a strength that the query states first', () => {
    const names = ['ibuprofen 200 MG Oral Tablet', 'ibuprofen 400 MG Oral Tablet'];

    expect(rankNames(names, 'ibuprofen 400mg')[0]).toBe('ibuprofen 400 MG Oral Tablet');
  });
});
