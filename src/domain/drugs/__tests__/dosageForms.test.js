import { classifyDosageForm } from 'domain/drugs/dosageForms';

it.each([
  [null, 'tablet'],
  ['Extended Release Oral Capsule', 'capsule'],
  ['Oral Suspension', 'mL'],
  ['Dry Powder Inhaler', 'puff'],
  ['Ophthalmic Solution', 'drop'],
  ['Powder for Oral Solution', 'packet'],
  ['Topical Gel', 'application'],
  ['Transdermal System', 'patch'],
  ['nasal spray', 'spray'],
  ['Medicated Pad', 'dose'],
])('gives the dosage form %p the likeliest unit %p', (form, expectedUnit) => {
  expect(classifyDosageForm(form).units[0]).toBe(expectedUnit);
});
