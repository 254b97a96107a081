import union from 'lodash/union';
import { useState } from 'react';

import { FormTextField } from 'components/form';
import { Button, ErrorBanner, IconButton, SheetContent } from 'components/ui';
import { UnitPicker } from 'components/UnitPicker';
import { useMedicationColor } from 'contexts/ThemeContext';
import { classifyDosageForm } from 'domain/drugs/dosageForms';
import { formatAmount } from 'domain/units';
import { AmountField } from 'features/doses/components/AmountField';
import { SheetHeader, StatusHeader } from 'features/doses/components/SheetHeader';
import { DoseWarning } from 'features/doses/components/DoseWarning';
import { IndicationField } from 'features/doses/components/IndicationField';
import { ReliefField } from 'features/doses/components/ReliefField';
import { UsagePreview } from 'features/doses/components/UsagePreview';
import { WhenField } from 'features/doses/components/WhenField';
import { useDoseForm } from 'features/doses/useDoseForm';
import { useSubmit } from 'hooks/useSubmit';

/** The content of the Log sheet and, with storedDose and onDelete, of the dose editor. */
export function DoseForm({ medication, storedDose, prefill, onSave, onDelete }) {
  const color = useMedicationColor(medication);
  const form = useDoseForm({ medication, storedDose, prefill, onSave });
  const deletion = useSubmit(onDelete);
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);
  const { control, data, now, previewDose } = form;

  const header = storedDose ? (
    <SheetHeader medication={medication} subtitle="Edit dose">
      <IconButton icon="trash-alt" color="error" label="Delete dose" onPress={() => deletion.submit(storedDose.id)} />
    </SheetHeader>
  ) : (
    <StatusHeader medication={medication} data={data} now={now} />
  );

  function selectUnit(unit) {
    form.setUnit(unit);
    setIsChoosingUnit(false);
  }

  if (form.warning) {
    return <DoseWarning header={header} form={form} color={color} />;
  }
  if (isChoosingUnit) {
    return (
      <SheetContent
        key="unit"
        title="Choose a unit"
        footer={<Button variant="outlined" label="Cancel" onPress={() => setIsChoosingUnit(false)} />}
      >
        <UnitPicker
          unit={form.unit}
          likelyUnits={union([medication.unit], classifyDosageForm(medication.form).units)}
          color={color}
          onChange={selectUnit}
        />
      </SheetContent>
    );
  }

  const footer = (
    <>
      <ErrorBanner title={!storedDose && 'Dose not logged'} message={form.errorMessage ?? deletion.errorMessage} />
      <Button
        label={previewDose ? `Save ${formatAmount(previewDose.amount, previewDose.unit)}` : 'Save'}
        color={color}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <SheetContent footer={footer}>
      {header}
      <AmountField
        control={control}
        amount={previewDose?.amount}
        unit={form.unit}
        medication={medication}
        onPressUnit={() => setIsChoosingUnit(true)}
      />
      {previewDose && <UsagePreview data={data} dose={previewDose} now={now} color={color} />}
      {storedDose && <ReliefField control={control} color={color} />}
      <WhenField control={control} now={now} color={color} hasShortcuts={!storedDose} />
      <IndicationField control={control} data={data} medicationId={medication.id} color={color} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        isLabelHidden
        icon="pen"
        placeholder="Symptoms, side effects…"
        multiline
      />
    </SheetContent>
  );
}
