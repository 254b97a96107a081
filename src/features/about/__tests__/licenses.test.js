import { readFileSync } from 'node:fs';

import { FONT_CREDITS } from 'features/about/licenses/fontCredits';
import GPL_LINES from 'features/about/licenses/gpl3.json';
import OPEN_FONT_LICENSE_LINES from 'features/about/licenses/openFontLicense.json';
import { reflowLicense } from 'features/about/licenses/reflowLicense';
import { FONTS } from 'styles/fonts';

function readLines(modulePath) {
  return readFileSync(require.resolve(modulePath), 'utf8').split(/\r?\n/);
}

function listWords(texts) {
  return texts.join(' ').match(/\S*\w\S*/g);
}

it('bundles the text of LICENSE', () => {
  expect(GPL_LINES).toEqual(readLines('../../../../LICENSE'));
});

it('credits every bundled font', () => {
  const bundledNames = FONTS.filter(({ id }) => id !== 'system').map(({ name }) => name);

  expect(FONT_CREDITS.map(({ name }) => name)).toEqual(expect.arrayContaining(bundledNames));
});

it.each(['inter', 'atkinson-hyperlegible-next', 'lexend'])('quotes the copyright notice of %s', (packageName) => {
  const [expectedNotice] = readLines(`@expo-google-fonts/${packageName}/LICENSE_FONT`);

  expect(FONT_CREDITS.map(({ copyright }) => copyright)).toContain(expectedNotice);
});

describe('reflowLicense', () => {
  it.each([
    ['GPL', GPL_LINES],
    ['OFL', OPEN_FONT_LICENSE_LINES],
  ])('keeps every word of the %s in order', (_, lines) => {
    expect(listWords(reflowLicense(lines).map(({ text }) => text))).toEqual(listWords(lines));
  });

  it('finds the 18 numbered headings of the GPL', () => {
    expect(reflowLicense(GPL_LINES).filter(({ text, isHeading }) => isHeading && /^\d/.test(text))).toHaveLength(18);
  });

  it('separates a heading from the wrapped lines under it', () => {
    expect(reflowLicense(['PREAMBLE', 'The goals', '  of the license.'])).toEqual([
      { text: 'PREAMBLE', isHeading: true },
      { text: 'The goals of the license.', isHeading: false },
    ]);
  });
});
