import { FieldRow } from 'components/form/FieldRow';
import { Card, Section, Text } from 'components/ui';
import { UnitAmountField } from 'features/medicationForm/components/UnitAmountField';

export function StockSection({ form }) {
  return (
    <Section title="Stock">
      <Card>
        <FieldRow>
          <UnitAmountField form={form} name="stock" label="In stock" />
          <UnitAmountField form={form} name="refillThreshold" label="Refill alert at" />
        </FieldRow>
        <Text variant="caption" color="onSurfaceVariant">
          Optional. Each dose you log is subtracted.
        </Text>
      </Card>
    </Section>
  );
}
