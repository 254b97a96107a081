import { useState } from 'react';

import { FormScreen, FormTextField } from 'components/form';
import { Card, Section } from 'components/ui';
import { AppearanceSection } from 'features/medicationForm/components/AppearanceSection';
import { DoseSection } from 'features/medicationForm/components/DoseSection';
import { LimitsSection } from 'features/medicationForm/components/LimitsSection';
import { ManageSection } from 'features/medicationForm/components/ManageSection';
import { ProductCard } from 'features/medicationForm/components/ProductCard';
import { RecountSection } from 'features/medicationForm/components/RecountSection';
import { StockSection } from 'features/medicationForm/components/StockSection';
import { useMedicationForm } from 'features/medicationForm/useMedicationForm';
import { useSaveMedication } from 'features/medicationForm/useSaveMedication';
import { OfferDialog } from 'features/sharedLimits/components/OfferDialog';
import { ProductChangeDialog } from 'features/sharedLimits/components/ProductChangeDialog';
import { useModal } from 'hooks/useModal';
import { useOpenTab } from 'hooks/useOpenTab';

/** params holds medicationId to edit a medication, and productFields after a drug search. */
export function MedicationFormScreen({ route }) {
  const { medicationId, productFields } = route.params ?? {};
  const openTab = useOpenTab();
  const form = useMedicationForm({ medicationId, productFields });
  const { storedMedication } = form;
  const { saveMedication, productChangeDialog, offers } = useSaveMedication(storedMedication);
  const offerDialog = useModal();
  const [isDeleted, setIsDeleted] = useState(false);
  const isSaved = offers !== null && productChangeDialog.phase === 'closed';
  const returnToList = () => openTab('Medications');

  return (
    <>
      <FormScreen
        title={storedMedication ? 'Edit medication' : 'Add medication'}
        isDirty={form.isDirty}
        isFinished={isSaved || isDeleted}
        onFinished={() => (offers?.length > 0 ? offerDialog.open(offers) : returnToList())}
        onSubmit={() => form.handleSubmit(saveMedication)()}
      >
        <ProductCard form={form} />
        <DoseSection form={form} />
        <RecountSection form={form} />
        <LimitsSection form={form} />
        <AppearanceSection colorHex={form.values.colorHex} symbol={form.values.symbol} onChange={form.setValues} />
        <StockSection form={form} />
        <Section title="Notes">
          <Card>
            <FormTextField
              multiline
              isLabelHidden
              control={form.control}
              name="notes"
              label="Notes"
              placeholder="Optional"
            />
          </Card>
        </Section>
        {storedMedication && <ManageSection medication={storedMedication} onDeleted={() => setIsDeleted(true)} />}
      </FormScreen>
      <ProductChangeDialog modal={productChangeDialog} />
      <OfferDialog modal={offerDialog} onClosed={returnToList} />
    </>
  );
}
