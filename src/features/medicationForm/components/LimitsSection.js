import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormNumberField } from 'components/form';
import { FieldRow } from 'components/form/FieldRow';
import { Button, Card, ListCard, ListRow, Row, Section, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getPluralUnit } from 'domain/units';
import { UnitAmountField } from 'features/medicationForm/components/UnitAmountField';
import { CountLimitFields } from 'features/sharedLimits/components/CountLimitFields';
import { SPACING } from 'styles/theme';
import { formatList } from 'utils/text';

const MORE_LIMIT_FIELDS = ['maxDoseAmount', 'maxDosesPer24Hours', 'maxDaysPer30Days'];

export function LimitsSection({ form }) {
  const { control, values, storedMedication, groups } = form;
  const hasOtherMedications = useAppStore((state) => state.data.medications.length > 1);
  const [isExpanded, setIsExpanded] = useState(MORE_LIMIT_FIELDS.some((name) => values[name] !== ''));

  return (
    <Section title="Your limits">
      <Card>
        <FieldRow suffix={getPluralUnit(values.unit)}>
          <FormNumberField
            control={control}
            name="minIntervalHours"
            label="Minimum interval"
            suffix="hours"
            hint="Spacing between doses"
          />
          <UnitAmountField form={form} name="dailyMax" label="Daily maximum" hint="In any 24 hours" />
        </FieldRow>
        {isExpanded && (
          <>
            <UnitAmountField form={form} name="maxDoseAmount" label="Most per dose" />
            <CountLimitFields control={control} />
          </>
        )}
        <Row wraps justify="space-between">
          <Text variant="caption" color="onSurfaceVariant">
            Optional. Copy these from your label.
          </Text>
          {!isExpanded && (
            <Button variant="text" label="More limits" style={styles.moreButton} onPress={() => setIsExpanded(true)} />
          )}
        </Row>
      </Card>
      {storedMedication && (hasOtherMedications || groups.length > 0) && (
        <SharedLimitsRow medicationId={storedMedication.id} groups={groups} />
      )}
    </Section>
  );
}

function SharedLimitsRow({ medicationId, groups }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="link"
        title="Shared limits"
        subtitle={formatList(groups.map((group) => group.name)) || 'Count it together with another medication'}
        onPress={() => navigation.navigate('SharedLimits', { medicationId })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps around the row.
  moreButton: { marginVertical: -SPACING.md },
});
