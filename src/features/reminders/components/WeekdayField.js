import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';

import { useFormField } from 'components/form';
import { Chip, Field } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { listWeekdays } from 'domain/reminders/scheduleText';
import { SPACING } from 'styles/theme';

export function WeekdayField({ control }) {
  const styles = useStyles(createStyles);
  const locale = useLocale();
  const { value: weekdays, onChange, error, containerRef } = useFormField({ control, name: 'weekdays' });

  return (
    <Field ref={containerRef} label="Days" error={error}>
      <View role="group" aria-label="Days" style={styles.grid}>
        {listWeekdays(locale).map(({ weekday, name, shortName }) => (
          <Chip
            key={weekday}
            isDense
            role="checkbox"
            label={shortName}
            aria-label={name}
            isSelected={weekdays.includes(weekday)}
            style={styles.cell}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
          />
        ))}
      </View>
    </Field>
  );
}

// Seven touch targets do not fit the width of a phone, so the chips form a grid.
const createStyles = ({ isStacked }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs, marginTop: -SPACING.xs },
    cell: { width: isStacked ? '50%' : '25%', paddingHorizontal: SPACING.xs },
  });
