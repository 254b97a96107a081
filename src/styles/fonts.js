import { DEFAULT_FONT_FAMILY } from 'domain/constants';

export const FONT_ASSETS = {
  InterRegular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  InterSemiBold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  InterBold: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  AtkinsonRegular: require('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf'),
  AtkinsonBold: require('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf'),
  LexendRegular: require('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  LexendSemiBold: require('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf'),
  OpenDyslexicRegular: require('open-dyslexic/ttf/OpenDyslexic3-Regular.ttf'),
  OpenDyslexicBold: require('open-dyslexic/ttf/OpenDyslexic3-Bold.ttf'),
};

// Each weight of a bundled font is a family of its own, because Android ignores fontWeight for fonts loaded at run time.
function createWeightStyles(regular, semibold, bold = semibold) {
  return { regular: { fontFamily: regular }, semibold: { fontFamily: semibold }, bold: { fontFamily: bold } };
}

/**
 * id is the stored fontFamily preference. widthFactor is the width of its text relative to Inter.
 * sizeFactor scales a font whose glyphs are so large for their font size that a line would clip them.
 */
export const FONTS = [
  {
    id: DEFAULT_FONT_FAMILY,
    name: 'Inter',
    widthFactor: 1,
    weights: createWeightStyles('InterRegular', 'InterSemiBold', 'InterBold'),
  },
  {
    id: 'atkinson',
    name: 'Atkinson Hyperlegible Next',
    widthFactor: 1,
    weights: createWeightStyles('AtkinsonRegular', 'AtkinsonBold'),
  },
  { id: 'lexend', name: 'Lexend', widthFactor: 1.05, weights: createWeightStyles('LexendRegular', 'LexendSemiBold') },
  {
    id: 'openDyslexic',
    name: 'OpenDyslexic',
    widthFactor: 1.15,
    sizeFactor: 0.85,
    weights: createWeightStyles('OpenDyslexicRegular', 'OpenDyslexicBold'),
  },
  {
    id: 'system',
    name: 'System',
    widthFactor: 1,
    weights: { regular: { fontWeight: '400' }, semibold: { fontWeight: '600' }, bold: { fontWeight: '700' } },
  },
];

/** An imported fontFamily that this build does not have gives the default font. */
export function getFont(fontFamily) {
  return FONTS.find(({ id }) => id === fontFamily) ?? FONTS[0];
}
