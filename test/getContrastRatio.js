import { parseChannels } from 'utils/colors';

function getRelativeLuminance(colorHex) {
  const [red, green, blue] = parseChannels(colorHex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio of two #RRGGBB colours, from 1 to 21. */
export function getContrastRatio(firstColorHex, secondColorHex) {
  const luminances = [firstColorHex, secondColorHex].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
