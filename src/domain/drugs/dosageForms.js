/** The first entry whose pattern matches a dosage form applies. A blank form is most often a tablet. */
const DOSAGE_FORMS = [
  { pattern: /^\s*$/, units: ['tablet', 'capsule', 'mg', 'mL', 'puff'], symbol: 'tablets' },
  { pattern: /gumm/i, units: ['gummy', 'piece', 'mg'], symbol: 'tablets' },
  { pattern: /chewable/i, units: ['tablet', 'chewable', 'mg'], symbol: 'tablets' },
  { pattern: /tablet|caplet|pill/i, units: ['tablet', 'caplet', 'mg'], symbol: 'tablets' },
  { pattern: /capsule|softgel/i, units: ['capsule', 'softgel', 'mg'], symbol: 'capsules' },
  { pattern: /inhaler/i, units: ['puff', 'inhalation', 'mcg'], symbol: 'lungs' },
  { pattern: /inhal|nebul/i, units: ['inhalation', 'vial', 'ampule', 'mL'], symbol: 'lungs' },
  { pattern: /spray/i, units: ['spray', 'puff'], symbol: 'spray-can' },
  { pattern: /inject|syringe|cartridge/i, units: ['injection', 'mL', 'unit', 'IU', 'vial'], symbol: 'syringe' },
  { pattern: /patch|transdermal/i, units: ['patch'], symbol: 'band-aid' },
  { pattern: /suppositor/i, units: ['suppository', 'mg'], symbol: 'capsules' },
  { pattern: /topical|cream|ointment|gel|lotion|foam/i, units: ['application', 'g', 'mL'], symbol: 'band-aid' },
  { pattern: /ophthalmic|\botic|drop/i, units: ['drop', 'mL'], symbol: 'eye-dropper' },
  { pattern: /powder|granule|sachet/i, units: ['packet', 'g', 'mL', 'dose'], symbol: 'prescription-bottle-alt' },
  {
    pattern: /solution|suspension|syrup|liquid/i,
    units: ['mL', 'teaspoon', 'tablespoon', 'mg'],
    symbol: 'prescription-bottle-alt',
  },
  { pattern: /lozenge/i, units: ['lozenge', 'mg'], symbol: 'tablets' },
  { pattern: /film|strip/i, units: ['film', 'mg'], symbol: 'tablets' },
  { pattern: /gum/i, units: ['piece', 'mg'], symbol: 'tooth' },
];

const UNKNOWN_FORM = { units: ['dose', 'piece', 'mg', 'mL'], symbol: 'prescription-bottle-alt' };

/** Returns { units, symbol } for a dosage form: the units it is likely measured in, likeliest first, and its symbol. */
export function classifyDosageForm(form) {
  return DOSAGE_FORMS.find(({ pattern }) => pattern.test(form ?? '')) ?? UNKNOWN_FORM;
}
