import { getPluralUnit, SPOKEN_UNITS, UNITS } from 'domain/units';
import { normalizeText } from 'utils/text';

/** Abbreviations, and the German, French, Spanish and Italian names of the commonest units, without a plural "s". */
const UNIT_ALIASES = {
  tablet: ['tab', 'tbl', 'tabl', 'pill', 'tablette', 'tabletten', 'comprimé', 'comprimido', 'compressa'],
  capsule: ['cap', 'kapsel', 'kapseln', 'gélule', 'cápsula'],
  drop: ['gtt', 'tropfen', 'goutte', 'gota', 'goccia', 'gocce'],
  puff: ['hub', 'hübe', 'bouffée'],
  packet: ['sachet', 'beutel', 'sobre', 'bustina', 'bustine'],
  piece: ['pc', 'stück', 'stk'],
  ampule: ['ampoule'],
  teaspoon: ['tsp'],
  tablespoon: ['tbsp'],
  mcg: ['µg', 'ug'],
  mL: ['milliliter'],
  IU: ['IE', 'UI'],
};

function toLookupKey(unitName) {
  return normalizeText(unitName).replaceAll('.', '');
}

function listUnitNames(unit) {
  const otherNames = [SPOKEN_UNITS[unit] ?? unit, ...(UNIT_ALIASES[unit] ?? [])];
  return [unit, getPluralUnit(unit), ...otherNames, ...otherNames.map((name) => `${name}s`)];
}

const UNITS_BY_KEY = new Map(UNITS.flatMap((unit) => listUnitNames(unit).map((name) => [toLookupKey(name), unit])));

/** Returns this app's unit for a typed name such as "Tabs." or "ml", or null. */
export function findUnit(unitName) {
  return UNITS_BY_KEY.get(toLookupKey(unitName)) ?? null;
}
