import { findNearestColor, getNextColorHex, getSymbolIcon, MEDICATION_COLORS } from 'domain/appearance';

it('maps a colour outside the palette to the nearest one', () => {
  expect(findNearestColor('#ff0000').name).toBe('Red');
});

it('gives a new medication the first unused colour', () => {
  const [first, second, third] = MEDICATION_COLORS;

  expect(getNextColorHex([{ colorHex: first.light }, { colorHex: third.light }])).toBe(second.light);
});

it('draws an unknown symbol as tablets', () => {
  expect(getSymbolIcon('pills.circle.fill')).toBe('tablets');
});
