import { createAppData } from 'domain/appData';
import { parseCommand } from 'domain/voice/parseCommand';
import { resolveCommand } from 'domain/voice/resolveCommand';
import { listExampleCommands } from 'features/voice/phrases';
import { buildMedication, NOW, US_LOCALE } from 'test/builders';

it.each([
  { clinicalName: '8 HR acetaminophen 650 MG Extended Release Oral Tablet [Tylenol]', defaultAmount: 0.5 },
  { clinicalName: '0.3 ML epinephrine 1 MG/ML Auto-Injector', defaultAmount: 1, unit: 'dose' },
  { clinicalName: 'Vitamin A', defaultAmount: 1000, unit: 'IU' },
  { clinicalName: 'Mum’s drops, left eye', unit: 'drop' },
  { clinicalName: 'ロキソニン' },
])('gives examples that work for $clinicalName', (fields) => {
  const medication = buildMedication({ ...fields, nickname: null });
  const data = createAppData({ medications: [medication, buildMedication()] });

  const responses = listExampleCommands(medication).map(({ text }) =>
    resolveCommand(parseCommand(text, data.medications, US_LOCALE), { data, now: NOW, locale: US_LOCALE }),
  );

  expect(responses.map(({ type }) => type)).toEqual(['log', 'answer', 'answer', 'answer']);
});
