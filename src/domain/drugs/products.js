// Converts RxNorm concepts, { rxcui, name, synonym }, to the products that the search screen lists.
// A name has the form "[qualifier ]ingredient 325 MG[ / ingredient 5 MG] Dose Form[ [Brand]]".
// A pack has the form "{12 (name) / 12 (name) } Pack[ [Brand]]".

import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';

import { MAX_CLINICAL_NAME_LENGTH } from 'domain/constants';

const BRAND_PATTERN = / \[([^[\]]+)\]$/;
const PACK_PATTERN = /^\{(.+?) ?\} Pack$/;
/** Captures the text up to the last strength, that strength, and the dose form. A leading "8 HR" is never the last. */
const PRODUCT_PATTERN = /^(.+ ([\d.]{1,20} [A-Z%][A-Z/-]{0,30})) ([A-Z][a-z][^\d]{1,60})$/;

const UNIT_SPELLINGS = { MG: 'mg', ML: 'mL', MEQ: 'mEq', MMOL: 'mmol', UNT: 'units', HR: 'hour', ACTUAT: 'actuation' };
const COMMON_FORMS = ['Oral Tablet', 'Oral Capsule', 'Metered Dose Inhaler', 'Chewable Tablet', 'Oral Suspension'];
const MIN_SHORTENED_CONTENTS_LENGTH = 30;

/** Returns { contents, strength, form, brand, isPack }. contents is the name without its dose form and brand. */
function parseProductName(name) {
  const brand = name.match(BRAND_PATTERN)?.[1] ?? null;
  const unbrandedName = name.replace(BRAND_PATTERN, '');
  const packContents = unbrandedName.match(PACK_PATTERN)?.[1];
  if (packContents) {
    return { contents: packContents, strength: null, form: 'Pack', brand, isPack: true };
  }
  const [, contents = unbrandedName, strength = null, form = null] = unbrandedName.match(PRODUCT_PATTERN) ?? [];
  return { contents, strength, form, brand, isPack: false };
}

function shortenText(text, length) {
  return truncate(text, { length, omission: '…', separator: /(?: \/)? (?![A-Z]{2})/ });
}

/** Returns a name that fits clinicalName. A shortened name keeps its dose form and brand if there is room. */
function getClinicalName({ name, synonym }, contents) {
  const fittingName = [name, synonym].find((text) => text && text.length <= MAX_CLINICAL_NAME_LENGTH);
  if (fittingName) {
    return fittingName;
  }
  const suffix = name.slice(name.indexOf(contents) + contents.length).replace(/^ ?\}/, '');
  const contentsLength = Math.max(MAX_CLINICAL_NAME_LENGTH - suffix.length, MIN_SHORTENED_CONTENTS_LENGTH);
  return shortenText(shortenText(contents, contentsLength) + suffix, MAX_CLINICAL_NAME_LENGTH);
}

/** Returns { title, subtitle, fields, ...sort keys }. fields are the medication fields that picking it fills in. */
export function createProduct(concept) {
  const { contents, strength, form, brand, isPack } = parseProductName(concept.name);
  const ingredientCount = contents.split(' / ').length;
  // RxNorm lists a combination's strengths in an order, and often in parts, that its label does not use.
  const plainStrength = ingredientCount === 1 ? strength : null;
  const clinicalName = getClinicalName(concept, contents);
  return {
    // The synonym states the strength on the label, which a long name can split among several salts.
    title: clinicalName === concept.synonym ? clinicalName : contents,
    subtitle: [form, brand].filter(Boolean).join(' · '),
    isPack,
    ingredientCount,
    brand,
    fields: {
      clinicalName,
      conceptId: concept.rxcui,
      strength: plainStrength && plainStrength.replace(/[A-Z]+/g, (unit) => UNIT_SPELLINGS[unit] ?? unit),
      form: isPack ? null : form,
    },
  };
}

function getFormRank({ fields }) {
  return COMMON_FORMS.includes(fields.form) ? COMMON_FORMS.indexOf(fields.form) : COMMON_FORMS.length;
}

/** Returns the products of concepts: single ingredients first, and among them any with the number typed in query. */
export function listRankedProducts(concepts, query) {
  const typedNumber = query.match(/\d+(?:\.\d+)?/)?.[0];
  return sortBy(uniqBy(concepts, 'rxcui').map(createProduct), [
    (product) => product.isPack,
    (product) => product.ingredientCount,
    (product) => !product.title.split(' ').includes(typedNumber),
    (product) => product.brand ?? '',
    getFormRank,
    (product) => product.fields.form,
    (product) => parseFloat(product.fields.strength ?? product.title.match(/[\d.]+ MG/)?.[0]),
    (product) => product.title,
  ]);
}
