// Reads ingredients from a clinical name, whether it came from RxNorm or was typed. A brand name alone hides its
// ingredients, so the absence of a match proves nothing.

import dropRightWhile from 'lodash/dropRightWhile';
import uniq from 'lodash/uniq';

import { normalizeText } from 'utils/text';

/** Salts and dose forms, which follow an ingredient without making it a different one. */
const SUFFIX_PATTERN = new RegExp(
  '^(?:hydrochloride|hcl|hydrobromide|hbr|sodium|potassium|calcium|magnesium|lysine|acetate|aspartate|benzoate|' +
    'besylate|bitartrate|citrate|fumarate|maleate|mesylate|phosphate|saccharate|succinate|sulfate|tartrate|' +
    'oral|tablets?|capsules?|caplets?|gel|cream|liquid|syrup|spray|inhaler|drops|patch)$',
);
const BRAND_PATTERN = /\[.*\]/g;
/** The denominator of a strength: "/ml" in "20 mg/ml", or "/5 ml". */
const DENOMINATOR_PATTERN = /\/ ?[\d.]* ?(?:ml|mg|g|hr|actuat|dose)\b/g;
/** A leading quantity, with the qualifier before it if there is one: "8 hr " or "osmotic 24 hr ". */
const QUALIFIER_PATTERN = /^(?:[\d.]+ ml|(?:\S+ )?[\d.]+ (?:hr|day|actuat)) /;
/** The start of a strength, a closing parenthesis, or the ellipsis of a shortened name. */
const INGREDIENT_END_PATTERN = /(?:^| )\d|[).]/;

const ALIASES = new Map([
  ['paracetamol', 'acetaminophen'],
  ['apap', 'acetaminophen'],
  ['salbutamol', 'albuterol'],
]);

function parseIngredient(component) {
  const [text] = component.trim().replace(QUALIFIER_PATTERN, '').split(INGREDIENT_END_PATTERN);
  const words = text.trim().split(' ');
  const baseWords = dropRightWhile(words, (word) => SUFFIX_PATTERN.test(word));
  // In "magnesium citrate" the salt is the ingredient.
  return (baseWords.length > 0 ? baseWords : words).join(' ');
}

/** Returns the ingredients that clinicalName lists, in lower case and without their salts. */
export function listIngredients(clinicalName) {
  const text = normalizeText(clinicalName).replace(BRAND_PATTERN, '').replace(DENOMINATOR_PATTERN, '');
  return uniq(text.split(/[/+({]/).map(parseIngredient)).filter(Boolean);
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
