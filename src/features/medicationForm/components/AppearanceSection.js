import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Section, Touchable } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { findNearestColor, getSymbolIcon, MEDICATION_COLORS, MEDICATION_SYMBOLS } from 'domain/appearance';
import { getIconTint, getMedicationColor, MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

/** onChange receives { colorHex } or { symbol }. */
export function AppearanceSection({ colorHex, symbol, onChange }) {
  const theme = useTheme();
  return (
    <Section title="Colour and symbol">
      <Card gap="sm" style={styles.card}>
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
          {MEDICATION_COLORS.map((color) => (
            <ColorOption
              key={color.name}
              name={color.name}
              color={getMedicationColor(theme, { colorHex: color.light })}
              isSelected={color === findNearestColor(colorHex)}
              onPress={() => onChange({ colorHex: color.light })}
            />
          ))}
        </View>
        <Divider />
        <View role="radiogroup" aria-label="Symbol" style={styles.grid}>
          {MEDICATION_SYMBOLS.map(({ name, icon }) => (
            <SymbolOption
              key={name}
              name={name}
              icon={icon}
              color={getMedicationColor(theme, { colorHex })}
              isSelected={icon === getSymbolIcon(symbol)}
              onPress={() => onChange({ symbol: icon })}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

function ColorOption({ name, color, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-label={name} aria-checked={isSelected} style={styles.cell} onPress={onPress}>
      <View style={[styles.ring, isSelected && { borderColor: color }]}>
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isSelected && <Icon name="check" size={14} color="onPrimary" />}
        </View>
      </View>
    </Touchable>
  );
}

function SymbolOption({ name, icon, color, isSelected, onPress }) {
  const theme = useTheme();
  const tileStyle = isSelected
    ? { borderColor: color, backgroundColor: getIconTint(theme, color) }
    : { backgroundColor: theme.colors.surfaceVariant };
  return (
    <Touchable role="radio" aria-label={name} aria-checked={isSelected} style={styles.cell} onPress={onPress}>
      <View style={[styles.tile, tileStyle]}>
        <Icon name={icon} size={17} color={isSelected ? color : 'onSurfaceVariant'} />
      </View>
    </Touchable>
  );
}

const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' };
const OUTLINED_STYLE = { ...CENTERED_STYLE, borderWidth: 2, borderColor: 'transparent' };

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { ...CENTERED_STYLE, width: '20%', minHeight: MIN_TOUCH_SIZE + SPACING.xs },
  ring: { ...OUTLINED_STYLE, width: 46, height: 46, borderRadius: RADII.full },
  swatch: { ...CENTERED_STYLE, width: 38, height: 38, borderRadius: RADII.full },
  tile: { ...OUTLINED_STYLE, width: 44, height: 44, borderRadius: RADII.control },
});
