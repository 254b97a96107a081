import { findHeatmapBucket, listHeatmapBuckets } from 'components/charts/heatmapBuckets';
import { MEDICATION_COLORS } from 'domain/appearance';
import { DARK_COLORS, LIGHT_COLORS } from 'styles/theme';
import { getContrastRatio } from 'test/getContrastRatio';

const THEMES = { light: { isDark: false, colors: LIGHT_COLORS }, dark: { isDark: true, colors: DARK_COLORS } };

it('sorts dose counts into the buckets 0, 1, 2, 3–4 and 5+', () => {
  const buckets = listHeatmapBuckets(THEMES.light, LIGHT_COLORS.primary);

  const labels = [0, 1, 2, 3, 4, 5, 40].map((doseCount) => findHeatmapBucket(buckets, doseCount).label);

  expect(labels).toEqual(['0', '1', '2', '3–4', '3–4', '5+', '5+']);
});

describe.each(Object.entries(THEMES))('in the %s theme', (themeName, theme) => {
  it.each(MEDICATION_COLORS)('keeps a text contrast of 4.5 in every bucket of $name', (color) => {
    for (const { foreground, background } of listHeatmapBuckets(theme, color[themeName])) {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(MEDICATION_COLORS)('gives each bucket of $name 25% more contrast than the one before', (color) => {
    const ratios = listHeatmapBuckets(theme, color[themeName]).map(({ background }) =>
      getContrastRatio(background, theme.colors.surface),
    );

    expect(Math.min(...ratios.slice(1).map((ratio, index) => ratio / ratios[index]))).toBeGreaterThanOrEqual(1.25);
  });
});
