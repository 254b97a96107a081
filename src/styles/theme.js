import mapValues from 'lodash/mapValues';

import { findNearestColor } from 'domain/appearance';
import { getFont } from 'styles/fonts';
import { blendColors } from 'utils/colors';

export const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#565F6D',
  outline: '#868E9B',
  outlineVariant: '#E5E7EB',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8F5E9',
  onPrimaryContainer: '#1B5E20',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#92400E',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  onErrorContainer: '#B91C1C',
};

export const DARK_COLORS = {
  background: '#111827',
  surface: '#1F2937',
  surfaceVariant: '#2B3647',
  onSurface: '#F9FAFB',
  onSurfaceVariant: '#B6BECB',
  outline: '#7B8596',
  outlineVariant: '#374151',
  primary: '#6FCF78',
  onPrimary: '#111827',
  primaryContainer: '#1B3A28',
  onPrimaryContainer: '#A7E8AD',
  warningContainer: '#43330F',
  onWarningContainer: '#FCD34D',
  error: '#FCA5A5',
  errorContainer: '#4A1F24',
  onErrorContainer: '#FCA5A5',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 12, button: 16, card: 20, sheet: 24, full: 999 };
export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;

/** The largest variants stop growing at maxScale, so that one word still fits the width of a small phone. */
const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, weight: 'bold', maxScale: 1 },
  title: { fontSize: 32, lineHeight: 40, weight: 'bold', maxScale: 1 },
  figure: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.4 },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2.2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2.4 },
  /** For tab labels and chart axes, whose space is fixed. Screen readers get the same content. */
  fixed: { fontSize: 11, lineHeight: 14, weight: 'regular', maxScale: 1.2 },
};

/** Rows stack when the window is narrower than this many points of default-size Inter. */
const MIN_ROW_WIDTH = 300;

function createTextStyle({ fontSize, lineHeight, weight, maxScale }, { sizeFactor = 1 }, fontScale) {
  const factor = Math.min(1, maxScale / fontScale);
  return { fontSize: fontSize * factor * sizeFactor, lineHeight: lineHeight * factor, weight };
}

export function createTheme({ isDark, fontFamily, fontScale, windowWidth }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const font = getFont(fontFamily);
  return {
    isDark,
    colors,
    inverseColors: isDark ? LIGHT_COLORS : DARK_COLORS,
    tones: {
      success: { background: colors.primaryContainer, foreground: colors.onPrimaryContainer },
      neutral: { background: colors.surfaceVariant, foreground: colors.onSurfaceVariant },
      warning: { background: colors.warningContainer, foreground: colors.onWarningContainer },
      error: { background: colors.errorContainer, foreground: colors.onErrorContainer },
    },
    font,
    fontScale,
    typography: mapValues(TEXT_VARIANTS, (variant) => createTextStyle(variant, font, fontScale)),
    /** True when text is too large for side-by-side layout. */
    isStacked: windowWidth / (fontScale * font.widthFactor) < MIN_ROW_WIDTH,
  };
}

export function getMedicationColor(theme, medication) {
  return findNearestColor(medication.colorHex)[theme.isDark ? 'dark' : 'light'];
}

/** Returns the background of an icon in color. */
export function getIconTint(theme, color) {
  return blendColors(color, theme.colors.surface, 0.14);
}

/** Returns the background of text in color. It is lighter than getIconTint, to keep a contrast of 4.5. */
export function getTextTint(theme, color) {
  return blendColors(color, theme.colors.surface, theme.isDark ? 0.12 : 0.06);
}
