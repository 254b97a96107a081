import minBy from 'lodash/minBy';

import { parseChannels } from 'utils/colors';

/** A medication stores the light value as colorHex. */
export const MEDICATION_COLORS = [
  { name: 'Green', light: '#2E7D32', dark: '#6FCF78' },
  { name: 'Teal', light: '#0F766E', dark: '#4FD1C5' },
  { name: 'Blue', light: '#1D63C9', dark: '#7DB4FF' },
  { name: 'Indigo', light: '#4F46E5', dark: '#A5B4FC' },
  { name: 'Purple', light: '#7E3BC4', dark: '#C9A2F5' },
  { name: 'Pink', light: '#BE2A6E', dark: '#F79AC4' },
  { name: 'Red', light: '#C62828', dark: '#FC9B9B' },
  { name: 'Orange', light: '#B9500B', dark: '#FDB072' },
  { name: 'Brown', light: '#7A5541', dark: '#D2B09A' },
  { name: 'Slate', light: '#475569', dark: '#AEBBCD' },
];

/** A medication stores icon, a FontAwesome 5 name, as symbol. */
export const MEDICATION_SYMBOLS = [
  { name: 'Tablets', icon: 'tablets' },
  { name: 'Capsules', icon: 'capsules' },
  { name: 'Lungs', icon: 'lungs' },
  { name: 'Brain', icon: 'brain' },
  { name: 'Dropper', icon: 'eye-dropper' },
  { name: 'Syringe', icon: 'syringe' },
  { name: 'Bottle', icon: 'prescription-bottle-alt' },
  { name: 'Spray', icon: 'spray-can' },
  { name: 'Patch', icon: 'band-aid' },
  { name: 'Heart', icon: 'heartbeat' },
  { name: 'Moon', icon: 'moon' },
  { name: 'Leaf', icon: 'leaf' },
  { name: 'Tooth', icon: 'tooth' },
  { name: 'Bone', icon: 'bone' },
  { name: 'Thermometer', icon: 'thermometer-half' },
];

/** Returns the entry of MEDICATION_COLORS with the smallest RGB distance from colorHex. */
export function findNearestColor(colorHex) {
  const channels = parseChannels(colorHex);
  return minBy(MEDICATION_COLORS, (color) =>
    Math.hypot(...parseChannels(color.light).map((channel, index) => channel - channels[index])),
  );
}

/** Returns the colorHex of the first colour that the fewest medications use. */
export function getNextColorHex(medications) {
  const usedColors = medications.map((medication) => findNearestColor(medication.colorHex));
  return minBy(MEDICATION_COLORS, (color) => usedColors.filter((usedColor) => usedColor === color).length).light;
}

/** Returns the icon name for a stored symbol. An imported symbol that is not in the list is drawn as the first. */
export function getSymbolIcon(symbol) {
  return (MEDICATION_SYMBOLS.find(({ icon }) => icon === symbol) ?? MEDICATION_SYMBOLS[0]).icon;
}
