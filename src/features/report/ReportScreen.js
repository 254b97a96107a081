import { useFormField } from 'components/form';
import { Button, ChipGroup, ErrorBanner, ListCard, Section, StackScreen, SwitchRow } from 'components/ui';
import { DatesSection } from 'features/report/components/DatesSection';
import { MedicationsSection } from 'features/report/components/MedicationsSection';
import { useReportForm } from 'features/report/useReportForm';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF', description: 'Your totals, limits and charts, then every dose. Ready to print.' },
  { value: 'csv', label: 'CSV', description: 'One row for each dose, to open in a spreadsheet.' },
];

export function ReportScreen({ route }) {
  const { medicationId = null } = route.params ?? {};
  const { control, range, setRange, doseCounts, format, setFormat, submit, isSubmitting, errorMessage } =
    useReportForm(medicationId);
  const { label, description } = FORMAT_OPTIONS.find(({ value }) => value === format);

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button icon="share-square" label={`Share ${label}`} isLoading={isSubmitting} onPress={() => submit()} />
    </>
  );
  return (
    <StackScreen title="Report for your doctor" footer={footer}>
      <DatesSection control={control} range={range} onChange={setRange} />
      <MedicationsSection control={control} doseCounts={doseCounts} />
      <NotesSwitch control={control} />
      <Section title="Format" footnote={description}>
        <ChipGroup label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      </Section>
    </StackScreen>
  );
}

function NotesSwitch({ control }) {
  const { value, onChange } = useFormField({ control, name: 'includesNotes' });
  return (
    <ListCard>
      <SwitchRow
        icon="sticky-note"
        title="Include notes"
        subtitle="What you wrote on each dose"
        isOn={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
