// Reads ingredients from a clinical name, whether it came from RxNorm or was typed. A brand name alone hides its
// ingredients, so the absence of a match proves nothing.

import dropRightWhile from 'lodash/dropRightWhile';
import uniq from 'lodash/uniq';

import { normalizeText } from 'utils/text';

const SALT_PATTERN = new RegExp(
  '^(?:hydrochloride|hcl|hydrobromide|hbr|sodium|potassium|calcium|magnesium|lysine|acetate|aspartate|benzoate|' +
    'besylate|bitartrate|citrate|fumarate|maleate|mesylate|phosphate|saccharate|succinate|sulfate|tartrate)$',
);
const BRAND_PATTERN = /\[.*\]/g;
/** RxNorm's quantity before an ingredient, with the word before it if there is one: "8 HR " or "Osmotic 24 HR ". */
const QUALIFIER_PATTERN = /(^|\()(?:[A-Z]\S* )?[\d.]+ (?:HR|DAY|ML|ACTUAT) (?=[a-z])/g;
/** The denominator of a strength: "/ml" in "20 mg/ml", or "/5 ml". */
const DENOMINATOR_PATTERN = /\/ ?[\d.]* ?(?:ml|mg|g|hr|actuat|dose)\b/g;
/** A strength, a closing parenthesis, the ellipsis of a shortened name, or a typed dose form. */
const INGREDIENT_END_PATTERN =
  /(?:^| )\d|\)|\.{3}|\b(?:oral|tablets?|capsules?|caplets?|gel|cream|liquid|syrup|spray|inhaler|drops|patch)\b/;

const ALIASES = new Map([
  ['paracetamol', 'acetaminophen'],
  ['apap', 'acetaminophen'],
  ['salbutamol', 'albuterol'],
]);

function parseIngredient(component) {
  const words = component.trim().split(INGREDIENT_END_PATTERN)[0].trim().split(' ');
  const baseWords = dropRightWhile(words, (word) => SALT_PATTERN.test(word));
  // In "magnesium citrate" the salt is the ingredient.
  return (baseWords.length > 0 ? baseWords : words).join(' ');
}

/** Returns the ingredients that clinicalName lists, in lower case and without their salts. */
export function listIngredients(clinicalName) {
  const text = normalizeText(clinicalName.replace(QUALIFIER_PATTERN, '$1').replace(BRAND_PATTERN, ''));
  const components = text.replace(DENOMINATOR_PATTERN, '').split(/[/+({]/);
  return uniq(components.map(parseIngredient)).filter(Boolean);
}

/** Returns the words of text between spaces, in a form that is equal for two names of one ingredient. */
export function getIngredientKey(text) {
  const words = normalizeText(text).split(/[ /+&,.()[\]-]+/);
  return ` ${words.map((word) => ALIASES.get(word) ?? word).join(' ')} `;
}

/** Returns true if name holds ingredient as whole words. */
export function mentionsIngredient(name, ingredient) {
  return getIngredientKey(name).includes(getIngredientKey(ingredient));
}
