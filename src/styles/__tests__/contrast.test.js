import { MEDICATION_COLORS } from 'domain/appearance';
import { createTheme, getIconTint, getMedicationColor, getTextTint } from 'styles/theme';
import { getContrastRatio } from 'test/getContrastRatio';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error', 'onWarningContainer'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'onPrimaryContainer'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onErrorContainer', 'errorContainer'],
];

describe.each([false, true])('with isDark %s', (isDark) => {
  const theme = createTheme({ isDark, fontScale: 1, windowWidth: 390 });
  const { colors } = theme;

  it.each(TEXT_PAIRS)('%s is readable on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('the outline of an input is visible on a card', () => {
    expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  describe.each(MEDICATION_COLORS)('$name', ({ light }) => {
    const color = getMedicationColor(theme, { colorHex: light });

    it('is readable with each colour that it is paired with in text', () => {
      const pairedColors = [colors.surface, colors.surfaceVariant, colors.onPrimary, getTextTint(theme, color)];
      const ratios = pairedColors.map((pairedColor) => getContrastRatio(color, pairedColor));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('is visible as an icon on its tint', () => {
      expect(getContrastRatio(color, getIconTint(theme, color))).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
  });
});
