import { MEDICATION_COLORS, MEDICATION_SYMBOLS } from 'domain/appearance';
import { DOSE_SOURCES, RELIEF_RATINGS } from 'domain/constants';
import { buildLimitGroup, buildMedication, buildReminder, NOW } from 'test/builders';
import { createRandom } from 'test/createRandom';
import { DAY_MS, getUtcOffsetMinutes, toTimestamp } from 'utils/time';

const DOSES_PER_YEAR = 5000;
const REFILL_AMOUNT = 100;
const INDICATIONS = ['Headache', 'Back pain', 'Nausea', 'Fever', 'Cramps', 'Wheezing'];
const NOTES = ['Took it with food.', 'Woke up sore.', 'After the café, felt dizzy.', 'Long drive (4 hours).'];
const DRUG_NAMES = `ibuprofen acetaminophen naproxen aspirin sumatriptan rizatriptan cetirizine loratadine albuterol
  famotidine ondansetron meclizine loperamide melatonin cyclobenzaprine hydroxyzine guaifenesin simethicone bisacodyl
  propranolol`.split(/\s+/);

function generateMedication(name, index, random, createdAt) {
  const defaultAmount = random.pickItem([1, 2]);
  return buildMedication({
    id: random.createId(),
    clinicalName: `${name} 10 MG Oral Tablet`,
    nickname: name[0].toUpperCase() + name.slice(1),
    strength: '10 mg',
    defaultAmount,
    minIntervalHours: random.pickItem([null, 4, 6, 8]),
    dailyMax: random.pickItem([null, 3 * defaultAmount, 4 * defaultAmount]),
    maxDaysPer30Days: index % 10 === 4 ? 15 : null,
    colorHex: MEDICATION_COLORS[index % MEDICATION_COLORS.length].light,
    symbol: MEDICATION_SYMBOLS[index % MEDICATION_SYMBOLS.length].icon,
    createdAt,
    updatedAt: createdAt,
  });
}

function generateDose(medication, time, random) {
  const takenAt = toTimestamp(time);
  const pickSometimes = (items, probability) => (random.getFraction() < probability ? random.pickItem(items) : null);
  return {
    id: random.createId(),
    medicationId: medication.id,
    amount: medication.defaultAmount,
    unit: medication.unit,
    takenAt,
    utcOffsetMinutes: getUtcOffsetMinutes(time),
    loggedAt: takenAt,
    updatedAt: takenAt,
    source: random.pickItem(DOSE_SOURCES),
    strength: medication.strength,
    note: pickSometimes(NOTES, 0.1),
    indication: pickSometimes(INDICATIONS, 0.3),
    reliefRating: pickSometimes(RELIEF_RATINGS, 0.15),
  };
}

/** Returns an opening count, a deduction for each of doses and a refill whenever stock runs out, and the final stock. */
function generateStock(medication, doses, random) {
  const createEvent = (delta, reason, at, { doseId = null, countedStock = null } = {}) => {
    const { id: medicationId, unit } = medication;
    return { id: random.createId(), medicationId, delta, unit, reason, at, doseId, countedStock };
  };
  const events = [createEvent(REFILL_AMOUNT, 'adjust', medication.createdAt, { countedStock: REFILL_AMOUNT })];
  let stock = REFILL_AMOUNT;
  for (const dose of doses.filter(({ medicationId }) => medicationId === medication.id)) {
    if (stock < dose.amount) {
      events.push(createEvent(REFILL_AMOUNT, 'refill', toTimestamp(Date.parse(dose.loggedAt) - 1)));
      stock += REFILL_AMOUNT;
    }
    events.push(createEvent(-dose.amount, 'dose', dose.loggedAt, { doseId: dose.id }));
    stock -= dose.amount;
  }
  return { events, stock };
}

/** Returns seeded collections with 20 medications and 5,000 doses a year, ending at now. */
export function generateHistory({ yearCount, seed = 1, now = NOW }) {
  const random = createRandom(seed);
  const durationMs = Math.round(yearCount * 365 * DAY_MS);
  const createdAt = toTimestamp(now - durationMs - DAY_MS);
  const medications = DRUG_NAMES.map((name, index) => generateMedication(name, index, random, createdAt));
  const doseEvents = Array.from({ length: yearCount * DOSES_PER_YEAR }, () => now - random.getInteger(durationMs))
    .sort((a, b) => a - b)
    .map((time) => generateDose(random.pickItem(medications), time, random));
  const stocks = medications.map((medication) => generateStock(medication, doseEvents, random));
  const groupFields = { id: random.createId(), unit: 'mg', dailyMax: 100, amountsPerUnit: [10, 10] };

  return {
    medications: medications.map((medication, index) => ({ ...medication, stock: stocks[index].stock })),
    doseEvents,
    stockEvents: stocks.flatMap(({ events }) => events),
    reminders: [buildReminder(medications[0], { id: random.createId() })],
    limitGroups: [buildLimitGroup(medications.slice(0, 2), groupFields)],
    tombstones: [],
    preferences: { disclaimerAcceptedAt: createdAt },
  };
}
