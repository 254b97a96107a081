import { StyleSheet, TextInput } from 'react-native';

import { useFormField } from 'components/form';
import { Column, Field, Icon, IconButton, Row, Text, Touchable } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { useMedicationColor, useStyles, useTheme } from 'contexts/ThemeContext';
import { getAmountStep, getUnitLabel } from 'domain/units';
import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';
import { formatNumberInput } from 'utils/numberInput';
import { roundAmount } from 'utils/numbers';

/** The amount, stepped or typed, over its unit. amount is the parsed text, and is absent while that is invalid. */
export function AmountField({ control, amount = 0, unit, medication, onPressUnit }) {
  const { isStacked } = useTheme();
  const styles = useStyles(createStyles);
  const color = useMedicationColor(medication);
  const locale = useLocale();
  const { value, onChange, error, containerRef, inputRef } = useFormField({ control, name: 'amount' });
  const step = unit === medication.unit ? getAmountStep(medication.defaultAmount) : 1;
  const changeAmount = (change) => onChange(formatNumberInput(roundAmount(amount + change), locale));
  const unitLabel = getUnitLabel(unit, amount);
  const unitButton = (
    <Touchable aria-label={`${unitLabel}, change unit`} style={styles.unitButton} onPress={onPressUnit}>
      <Text weight="semibold" color={color}>
        {unitLabel}
      </Text>
      <Icon name="chevron-down" size={11} color={color} />
    </Touchable>
  );

  return (
    <Field ref={containerRef} error={error}>
      <Column style={styles.panel}>
        <Row gap="sm">
          <IconButton
            icon="minus"
            label="Decrease amount"
            disabled={amount <= step}
            style={styles.stepButton}
            onPress={() => changeAmount(-step)}
          />
          <Column isFlexible>
            <TextInput
              ref={inputRef}
              aria-label="Amount"
              inputMode="decimal"
              enterKeyHint="done"
              selectTextOnFocus
              style={styles.input}
              value={value}
              onChangeText={onChange}
            />
            {!isStacked && unitButton}
          </Column>
          <IconButton
            icon="plus"
            label="Increase amount"
            style={styles.stepButton}
            onPress={() => changeAmount(step)}
          />
        </Row>
        {isStacked && unitButton}
      </Column>
    </Field>
  );
}

const createStyles = ({ colors, font, typography, isStacked }) =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: isStacked ? SPACING.sm : SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceVariant,
    },
    stepButton: isStacked ? {} : { width: 56, height: 56 },
    input: {
      ...font.weights.bold,
      fontSize: typography.display.fontSize,
      height: 60,
      marginTop: SPACING.xs,
      padding: 0,
      color: colors.onSurface,
      textAlign: 'center',
    },
    unitButton: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: MIN_TOUCH_SIZE,
      marginTop: isStacked ? 0 : -SPACING.md,
      marginBottom: isStacked ? SPACING.sm : 0,
    },
  });
