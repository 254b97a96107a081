import { FormNumberField, FormScreen, FormTextField } from 'components/form';
import { FieldRow } from 'components/form/FieldRow';
import { Note } from 'components/Note';
import { Card, Section, Text } from 'components/ui';
import { UnitField } from 'components/UnitField';
import { getPluralUnit } from 'domain/units';
import { CountLimitFields } from 'features/sharedLimits/components/CountLimitFields';
import { DeleteGroupRow } from 'features/sharedLimits/components/DeleteGroupRow';
import { MembersField } from 'features/sharedLimits/components/MembersField';
import { ProductChangeDialog } from 'features/sharedLimits/components/ProductChangeDialog';
import { getNameWithArchiveState } from 'domain/records';
import { listConvertedMedications } from 'features/sharedLimits/sharedLimitFormValues';
import { useSharedLimitForm } from 'features/sharedLimits/useSharedLimitForm';

const LIKELY_UNITS = ['mg', 'mcg', 'g', 'mL'];

/** params holds groupId to edit a shared limit, and optionally the name and medicationIds to start with. */
export function SharedLimitFormScreen({ route }) {
  const form = useSharedLimitForm(route.params ?? {});
  const { control, values, medications, storedGroup } = form;
  const convertedMedications = listConvertedMedications(values, medications);

  return (
    <>
      <FormScreen
        title={storedGroup ? 'Edit shared limit' : 'Add shared limit'}
        isDirty={form.isDirty}
        isFinished={form.isFinished}
        onSubmit={form.submitForm}
      >
        <Card>
          <FormTextField control={control} name="name" label="Name" placeholder="The ingredient, or what they’re for" />
        </Card>
        <MembersField control={control} medications={medications} />
        <Section title="Total in 24 hours">
          <Card>
            <FieldRow>
              <FormNumberField control={control} name="dailyMax" label="Daily maximum" />
              <UnitField unit={values.unit} likelyUnits={LIKELY_UNITS} onChange={form.changeUnit} />
            </FieldRow>
            {convertedMedications.length > 0 && (
              <Note icon="info-circle" text="From each label, copy the amount of the shared ingredient only." />
            )}
            {convertedMedications.map((medication) => (
              <FormNumberField
                key={medication.id}
                control={control}
                name={`amountsPerUnit.${medication.id}`}
                label={getNameWithArchiveState(medication)}
                suffix={`${getPluralUnit(values.unit)} per ${medication.unit}`}
              />
            ))}
          </Card>
        </Section>
        <Section title="Spacing and counts">
          <Card>
            <FormNumberField
              control={control}
              name="minIntervalHours"
              label="Interval between different medications"
              suffix="hours"
            />
            <CountLimitFields control={control} />
            <Text variant="caption" color="onSurfaceVariant">
              Leave blank what you don’t need. Each medication’s own limits still apply.
            </Text>
          </Card>
        </Section>
        {storedGroup && <DeleteGroupRow group={storedGroup} onDeleted={form.finishForm} />}
      </FormScreen>
      <ProductChangeDialog modal={form.productChangeDialog} />
    </>
  );
}
