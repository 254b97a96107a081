import { StyleSheet, View } from 'react-native';

import { Icon } from 'components/ui/Icon';
import { IconTile } from 'components/ui/IconTile';
import { Column } from 'components/ui/Layout';
import { SwitchIndicator } from 'components/ui/Switch';
import { Text } from 'components/ui/Text';
import { Touchable } from 'components/ui/Touchable';
import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/**
 * A row of a ListCard. With onPress it is a button with a chevron.
 * leading replaces the icon tile and trailing the chevron. Large text drops leading, to leave the width to the text.
 */
export function ListRow({ icon, color, leading, title, subtitle, value, trailing, onPress, ...props }) {
  const { isStacked } = useTheme();
  const valueText = Boolean(value) && (
    <Text variant="secondary" color="onSurfaceVariant" style={!isStacked && styles.value}>
      {value}
    </Text>
  );
  const chevron = onPress && <Icon name="chevron-right" size={12} color="onSurfaceVariant" />;
  const content = (
    <>
      {!isStacked && (icon ? <IconTile icon={icon} color={color} /> : leading)}
      <Column isFlexible>
        <Text weight="semibold" color={color === 'error' ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
      </Column>
      {!isStacked && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

/** A ListRow that is one switch. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

/** The drawing of a radio button or a checkbox, for a parent that has that role. */
export function OptionMark({ isSelected, isRound = true }) {
  const { colors } = useTheme();
  const markStyle = [
    styles.mark,
    isRound && styles.radioMark,
    isSelected ? { borderColor: colors.primary, backgroundColor: colors.primary } : { borderColor: colors.outline },
  ];
  return <View style={markStyle}>{isSelected && <Icon name="check" size={11} color="onPrimary" />}</View>;
}

/** A ListRow that is one option. role is 'radio' or 'checkbox'. */
export function OptionRow({ role = 'radio', isSelected, ...props }) {
  const mark = <OptionMark isSelected={isSelected} isRound={role === 'radio'} />;
  return <ListRow role={role} aria-checked={isSelected} trailing={mark} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 60, paddingVertical: 10 },
  value: { maxWidth: '50%', textAlign: 'right' },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: 7 },
  radioMark: { borderRadius: 12 },
});
