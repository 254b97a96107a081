import { FieldRow } from 'components/form/FieldRow';
import { Card, Section, Text } from 'components/ui';
import { getPluralUnit } from 'domain/units';
import { UnitAmountField } from 'features/medicationForm/components/UnitAmountField';

export function StockSection({ form }) {
  const { unit, stock, refillThreshold } = form.values;
  const needsStock = stock === '' && refillThreshold !== '';
  return (
    <Section title="Stock">
      <Card>
        <FieldRow suffix={getPluralUnit(unit)}>
          <UnitAmountField form={form} name="stock" label="In stock" />
          <UnitAmountField form={form} name="refillThreshold" label="Refill alert at" />
        </FieldRow>
        <Text variant="caption" color={needsStock ? 'onWarningContainer' : 'onSurfaceVariant'}>
          {needsStock
            ? 'The refill alert is off until you enter your stock.'
            : 'Optional. Each dose you log is subtracted.'}
        </Text>
      </Card>
    </Section>
  );
}
