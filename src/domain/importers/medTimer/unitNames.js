import { UNITS } from 'domain/units';
import { UNITS_BY_WORD } from 'domain/voice/spokenAmounts';
import { normalizeText } from 'utils/text';

/** Written abbreviations, and the German, French, Spanish and Italian names of common units, without a plural "s". */
const UNIT_ALIASES = {
  tablet: ['tbl', 'tabl', 'pill', 'tablette', 'tabletten', 'comprimé', 'comprimido', 'compressa'],
  capsule: ['cap', 'kapsel', 'kapseln', 'gélule', 'cápsula'],
  drop: ['gtt', 'tropfen', 'goutte', 'gota', 'goccia', 'gocce'],
  puff: ['hub', 'hübe', 'bouffée'],
  packet: ['sachet', 'beutel', 'sobre', 'bustina', 'bustine'],
  piece: ['pc', 'stück', 'stk'],
  mcg: ['ug'],
  IU: ['IE', 'UI'],
};

function toLookupKey(unitName) {
  return normalizeText(unitName).replaceAll('.', '');
}

const ENGLISH_ENTRIES = [...UNITS_BY_WORD].filter(([, unit]) => UNITS.includes(unit));
const ALIAS_ENTRIES = Object.entries(UNIT_ALIASES).flatMap(([unit, aliases]) =>
  aliases.flatMap((alias) => [alias, `${alias}s`]).map((name) => [name, unit]),
);
const UNITS_BY_KEY = new Map([...ENGLISH_ENTRIES, ...ALIAS_ENTRIES].map(([name, unit]) => [toLookupKey(name), unit]));

/** Returns this app's unit for a typed name such as "Tabs." or "ml", or null. */
export function findUnit(unitName) {
  return UNITS_BY_KEY.get(toLookupKey(unitName)) ?? null;
}
