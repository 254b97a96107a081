import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { FormNumberField } from 'components/form';
import { Button, ChipGroup, ErrorBanner, Sheet, SheetContent, useSheetDiscardGuard } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { createNumberFieldSchema } from 'domain/formFields';
import { positiveQuantitySchema, quantitySchema } from 'domain/schemas';
import { formatAmount, getPluralUnit } from 'domain/units';
import { useSubmit } from 'hooks/useSubmit';

const MODE_OPTIONS = [
  { value: 'refill', label: 'Add refill' },
  { value: 'count', label: 'Set count' },
];

export function AdjustStockSheet({ modal, medication }) {
  return (
    <Sheet modal={modal} label="Adjust stock">
      <AdjustStockForm medication={medication} onClose={modal.close} />
    </Sheet>
  );
}

function describeChange({ stock, unit }, quantity, isRefill) {
  if (quantity === undefined) {
    return stock === null ? 'Each dose you log is then subtracted.' : `You have ${formatAmount(stock, unit)} now.`;
  }
  return `You will have ${formatAmount(isRefill ? (stock ?? 0) + quantity : quantity, unit)}.`;
}

function AdjustStockForm({ medication: currentMedication, onClose }) {
  // The hint keeps the stock from before the save while the sheet closes.
  const [medication] = useState(currentMedication);
  const addRefill = useAppStore((state) => state.addRefill);
  const setStockCount = useAppStore((state) => state.setStockCount);
  const [mode, setMode] = useState(medication.stock === null ? 'count' : 'refill');
  const isRefill = mode === 'refill';

  const fieldSchema = createNumberFieldSchema(isRefill ? positiveQuantitySchema : quantitySchema, useLocale());
  const { control, handleSubmit } = useForm({
    defaultValues: { quantity: '' },
    resolver: zodResolver(z.object({ quantity: fieldSchema })),
  });
  const quantityText = useWatch({ control, name: 'quantity' });
  const { submit, errorMessage } = useSubmit(async ({ quantity }) => {
    await (isRefill ? addRefill : setStockCount)(medication.id, quantity);
    onClose();
  });
  useSheetDiscardGuard(quantityText !== '');

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={isRefill ? 'Save refill' : 'Save count'} onPress={handleSubmit(submit)} />
    </>
  );
  return (
    <SheetContent title="Adjust stock" footer={footer}>
      <ChipGroup label="Kind of change" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <FormNumberField
        control={control}
        name="quantity"
        label={isRefill ? 'Amount added' : 'Amount you have'}
        suffix={getPluralUnit(medication.unit)}
        hint={describeChange(medication, fieldSchema.safeParse(quantityText).data, isRefill)}
      />
      {!isRefill && medication.stock !== null && (
        <Button variant="text" color="error" label="Stop tracking stock" onPress={() => submit({ quantity: null })} />
      )}
    </SheetContent>
  );
}
