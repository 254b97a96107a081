import { blendColors } from 'utils/colors';

// A bucket is the chart's colour drawn over baseColor. The opacities skip the middle, where no text colour has a
// contrast of 4.5, so the last bucket is drawn over onSurface to stand apart from the one before it.
const BUCKETS = [
  { minDoseCount: 0, label: '0', opacity: { light: 0, dark: 0 }, textColor: 'onSurfaceVariant' },
  { minDoseCount: 1, label: '1', opacity: { light: 0.2, dark: 0.18 }, textColor: 'onSurface' },
  { minDoseCount: 2, label: '2', opacity: { light: 0.48, dark: 0.4 }, textColor: 'onSurface' },
  { minDoseCount: 3, label: '3–4', opacity: { light: 0.95, dark: 0.76 }, textColor: 'onPrimary' },
  {
    minDoseCount: 5,
    label: '5+',
    opacity: { light: 0.58, dark: 0.62 },
    textColor: 'onPrimary',
    baseColor: 'onSurface',
  },
];

/** Returns the five buckets of the heatmap in color: [{ minDoseCount, label, background, foreground }]. */
export function listHeatmapBuckets({ colors, isDark }, color) {
  return BUCKETS.map(({ minDoseCount, label, opacity, textColor, baseColor = 'surfaceVariant' }) => ({
    minDoseCount,
    label,
    background: blendColors(color, colors[baseColor], isDark ? opacity.dark : opacity.light),
    foreground: colors[textColor],
  }));
}

export function findHeatmapBucket(buckets, doseCount) {
  return buckets.findLast((bucket) => doseCount >= bucket.minDoseCount);
}
