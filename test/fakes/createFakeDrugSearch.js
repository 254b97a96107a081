const CONCEPTS = [
  ['310965', 'ibuprofen 200 MG Oral Tablet'],
  ['310964', 'ibuprofen 200 MG Oral Capsule'],
  ['197805', 'ibuprofen 400 MG Oral Tablet'],
  ['197806', 'ibuprofen 600 MG Oral Tablet'],
  ['197803', 'ibuprofen 20 MG/ML Oral Suspension'],
  ['153008', 'ibuprofen 200 MG Oral Tablet [Advil]'],
  ['895664', 'diphenhydramine citrate 38 MG / ibuprofen 200 MG Oral Tablet'],
  ['313782', 'acetaminophen 325 MG Oral Tablet'],
  ['198440', 'acetaminophen 500 MG Oral Tablet'],
  ['209459', 'acetaminophen 500 MG Oral Tablet [Tylenol]'],
  ['1243440', '8 HR acetaminophen 650 MG Extended Release Oral Tablet [Tylenol]'],
  ['857002', 'acetaminophen 325 MG / hydrocodone bitartrate 5 MG Oral Tablet'],
  ['2123076', 'NDA020983 200 ACTUAT albuterol 0.09 MG/ACTUAT Metered Dose Inhaler'],
  ['1014678', 'cetirizine hydrochloride 10 MG Oral Tablet'],
  ['1049630', 'diphenhydramine hydrochloride 25 MG Oral Tablet'],
  ['849574', 'naproxen sodium 220 MG Oral Tablet'],
  ['313161', 'sumatriptan 50 MG Oral Tablet'],
].map(([rxcui, name]) => ({ rxcui, name, synonym: '' }));

/** As in RxNorm, some names are in mixed case, and one has no products. */
const DISPLAY_NAMES = [
  'acetaminophen',
  'advil',
  'albuterol',
  'cetirizine',
  'diphenhydrAMINE',
  'HYDROcodone',
  'ibuprofen',
  'ibuprofen lysine',
  'naproxen',
  'SUMAtriptan',
  'tylenol',
];

/** Like RxNorm, it finds products by a whole name only. queriedNames records each call of findConcepts. */
export function createFakeDrugSearch() {
  const queriedNames = [];
  let mode = 'results';

  function assertOnline() {
    if (mode === 'failure') {
      throw new Error('Injected drug search failure');
    }
  }

  return {
    async loadDisplayNames() {
      assertOnline();
      return DISPLAY_NAMES;
    },
    async findConcepts(name) {
      queriedNames.push(name);
      assertOnline();
      const text = name.toLowerCase();
      const isWholeName = DISPLAY_NAMES.some((displayName) => displayName.toLowerCase() === text);
      const hasResults = mode === 'results' && isWholeName;
      return hasResults ? CONCEPTS.filter((concept) => concept.name.toLowerCase().includes(text)) : [];
    },

    queriedNames,
    /** nextMode is 'results', 'empty' or 'failure'. */
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
