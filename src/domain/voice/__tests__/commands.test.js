import * as fc from 'fast-check';

import { createAppData } from 'domain/appData';
import { parseCommand } from 'domain/voice/parseCommand';
import { parseDeepLink } from 'domain/voice/parseDeepLink';
import { resolveCommand } from 'domain/voice/resolveCommand';
import { buildDose, buildMedication, NOW, US_LOCALE } from 'test/builders';

const ibuprofen = buildMedication({ minIntervalHours: 6 });
const migraine = buildMedication({
  clinicalName: 'sumatriptan 50 MG Oral Tablet [Imitrex]',
  nickname: 'Migraine',
  defaultAmount: 50,
  unit: 'mg',
});
const cream = buildMedication({
  clinicalName: 'Crème d’arnica',
  nickname: null,
  defaultAmount: 1,
  unit: 'application',
});
const daySyrup = buildMedication({ clinicalName: 'Day syrup', nickname: null, defaultAmount: 10, unit: 'mL' });
const nightSyrup = buildMedication({ clinicalName: 'Night syrup', nickname: null, defaultAmount: 10, unit: 'mL' });
const supplement = buildMedication({ clinicalName: '5-HTP 100 MG Oral Capsule', nickname: null, unit: 'capsule' });
const codeine = buildMedication({ clinicalName: 'co-codamol', nickname: 'Tylenol 3', defaultAmount: 1 });
const archived = buildMedication({ clinicalName: 'naproxen', nickname: null, archived: true });
const DATA = createAppData({
  medications: [ibuprofen, migraine, cream, daySyrup, nightSyrup, supplement, codeine, archived],
  doseEvents: [
    buildDose(ibuprofen, { hoursAgo: 20 }),
    buildDose(ibuprofen, { hoursAgo: 9 }),
    buildDose(ibuprofen, { hoursAgo: 2.5, amount: 1 }),
    buildDose(migraine, { hoursAgo: 12 * 24 }),
  ],
});

function getResponse(sentence, { data = DATA, ...commandFields } = {}) {
  const command = { ...parseCommand(sentence, data.medications, US_LOCALE), ...commandFields };
  return resolveCommand(command, { data, now: NOW, locale: US_LOCALE });
}

describe('names', () => {
  it.each([
    ['MIGRAINE', migraine],
    ['sumatriptan', migraine],
    ['my Imitrex', migraine],
    ['creme', cream],
    ["crème d'arnica", cream],
    ['the night syrup', nightSyrup],
    ['cocodamol', codeine],
    ['Tylenol three', codeine],
    ['5 HTP', supplement],
  ])('logs the usual dose for "%s"', (name, { id, defaultAmount, unit }) => {
    expect(getResponse(`Log ${name}`)).toMatchObject({
      type: 'log',
      dose: { medicationId: id, amount: defaultAmount, unit },
    });
  });

  it.each(['aspirin', 'naproxen', 'ibu', 'rizatriptan', 'capsule', '3'])('finds no medication named "%s"', (name) => {
    expect(getResponse(`Log ${name}`)).toEqual({ type: 'error', text: `No medication named ${name}` });
  });

  it('leaves the amount out of an unknown name', () => {
    expect(getResponse('Log two tablets of Aspirin').text).toBe('No medication named Aspirin');
  });

  it('asks the user to choose among several matches', () => {
    expect(getResponse('Log syrup')).toMatchObject({ type: 'choose', medications: [daySyrup, nightSyrup] });
  });

  it('keeps the amount after the choice', () => {
    const { dose } = getResponse('Log 5 ml of syrup', { medicationId: nightSyrup.id });

    expect(dose).toEqual({ medicationId: nightSyrup.id, amount: 5, unit: 'mL' });
  });

  it('prefers a whole name to a word of another', () => {
    const data = createAppData({ medications: [buildMedication({ nickname: 'Ibuprofen gel' }), ibuprofen] });

    expect(getResponse('Log ibuprofen', { data }).dose.medicationId).toBe(ibuprofen.id);
  });

  it('logs nothing for the id of an archived medication', () => {
    expect(getResponse('Log', { medicationId: archived.id }).type).toBe('error');
  });
});

describe('amounts', () => {
  it.each([
    ['Log one ibuprofen.', 1, 'tablet'],
    ['log half an ibuprofen', 0.5, 'tablet'],
    ['I just took three ibuprofens', 3, 'tablet'],
    ['Please log one and a half tablets of ibuprofen in Sincedose', 1.5, 'tablet'],
    ['Log a dose of ibuprofen', 2, 'tablet'],
    ['Log one dose of ibuprofen', 2, 'tablet'],
    ['Log one pill of 5-HTP', 1, 'capsule'],
    ['Log 2 Tylenol 3', 2, 'tablet'],
    ['Log a hundred milligrams of sumatriptan', 100, 'mg'],
  ])('logs "%s" without a question', (sentence, amount, unit) => {
    expect(getResponse(sentence)).toMatchObject({ type: 'log', dose: { amount, unit } });
  });

  it.each([
    ['Log 400 ibuprofen', 'Your usual dose is 2 tablets. Log 400 tablets of Ibuprofen?'],
    ['Log fifteen mg of migraine', 'Your usual dose is 50 mg. Log 15 mg of Migraine?'],
    ['Log 5 day syrup', 'Your usual dose is 10 mL. Log 5 mL of Day syrup?'],
    ['Log ibuprofen 3', 'Your usual dose is 2 tablets. Log 3 tablets of Ibuprofen?'],
    ['Log ibuprofen 200 mg', 'Your usual dose is 2 tablets. Log 2 tablets of Ibuprofen?'],
    [
      'Log 200 mg ibuprofen',
      'You track Ibuprofen in tablets, so an amount in mg won’t count towards a maximum or your stock. Log 200 mg of Ibuprofen?',
    ],
  ])('asks before it logs "%s"', (sentence, text) => {
    expect(getResponse(sentence)).toMatchObject({ type: 'confirm', text });
  });

  it('asks when an amount is also the start of the name', () => {
    const medication = buildMedication({ clinicalName: '5 ML lidocaine 20 MG/ML Gel', nickname: 'Gel', unit: 'mL' });

    const { text } = getResponse('Log 5 ml lidocaine', { data: createAppData({ medications: [medication] }) });

    expect(text).toBe('Your usual dose is 2 mL. Log 2 mL of Gel?');
  });

  it('logs a confirmed amount', () => {
    expect(getResponse('Log 400 ibuprofen', { isConfirmed: true })).toMatchObject({
      type: 'log',
      dose: { amount: 400 },
    });
  });

  it.each(['0', '-1', '10001', 'lots'])('refuses the amount "%s" even if confirmed', (amountText) => {
    expect(getResponse('Log ibuprofen', { amountText, isConfirmed: true }).text).toMatch(/nothing was logged/);
  });
});

describe('questions', () => {
  it.each([
    'Today’s total of ibuprofen',
    "what's todays total for ibuprofen?",
    'How much ibuprofen have I taken today',
  ])('answers "%s" with the calendar day’s total and the wait', (sentence) => {
    expect(getResponse(sentence).text).toBe(
      'You’ve logged 3 tablets of Ibuprofen today. Your 6-hour spacing ends at 7:10 PM.',
    );
  });

  it.each([
    ['Today’s total of migraine', 'You haven’t logged Migraine today.'],
    [
      'When was my last ibuprofen?',
      'You last logged 1 tablet of Ibuprofen at 1:10 PM, 2 hours 30 minutes ago. Your 6-hour spacing ends at 7:10 PM.',
    ],
    ['When did I last take sumatriptan', 'You last logged 50 mg of Migraine at 3:40 PM on Dec 28.'],
    ['When was my last dose of day syrup', 'You haven’t logged Day syrup yet.'],
  ])('answers "%s"', (sentence, text) => {
    expect(getResponse(sentence)).toMatchObject({ type: 'answer', text });
  });

  it('lists the active medications', () => {
    const data = createAppData({ medications: [ibuprofen, archived, migraine] });

    expect(getResponse('List my medications', { data }).text).toBe('You have 2 medications: Ibuprofen and Migraine.');
  });

  it('says so when there are no medications', () => {
    expect(getResponse('List my medications', { data: createAppData() }).text).toBe('You have no medications yet.');
  });

  it.each(['', 'Can I take ibuprofen', 'Don’t log ibuprofen'])('names the commands in answer to "%s"', (sentence) => {
    expect(getResponse(sentence).text).toMatch(/^Start with “Log”/);
  });
});

describe('deep links', () => {
  const parseUrl = (url) => parseDeepLink(url, DATA.medications, US_LOCALE);

  it.each([
    ['sincedose://log?medication=Cr%C3%A8me+d&amount=1%2F2', { type: 'log', name: 'Crème d', amountText: '1/2' }],
    ['sincedose:///Total/?medication=ibuprofen', { type: 'total', name: 'ibuprofen', amountText: '' }],
    ['sincedose://list?isConfirmed=true', { type: 'list', name: '', amountText: '' }],
    ['sincedose://voice?command=log%20two%20ibuprofen', { type: 'log', name: 'ibuprofen', amountText: 'two' }],
  ])('parses %s', (url, command) => {
    expect(parseUrl(url)).toEqual(command);
  });

  it.each(['', 'sincedose://', 'sincedose://erase', 'other://log'])('ignores "%s"', (url) => {
    expect(parseUrl(url)).toBeNull();
  });

  it('ignores an oversized link', () => {
    expect(parseUrl(`sincedose://log?medication=${'a'.repeat(1_000_000)}`)).toBeNull();
  });

  it('does not repeat an oversized name in the answer', () => {
    expect(getResponse('Log', { name: 'a'.repeat(201) }).text).toBe('That’s too long to be a medication or an amount.');
  });
});

it('never proposes an invalid amount, whatever the words', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('a', 'and', 'half', 'of', 'point', 'hundred', 'thousand', 'two', '0', '1/2', 'mg', 'pills'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 5 }), (words) => {
      const { dose } = getResponse(`Log ${words.join(' ')} ibuprofen`);
      return !dose || (dose.amount > 0 && dose.amount <= 10_000);
    }),
  );
});
