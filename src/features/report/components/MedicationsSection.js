import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';

import { useFormField } from 'components/form';
import { MedicationAvatar } from 'components/MedicationAvatar';
import { Column, ErrorBanner, ListCard, OptionRow, Section } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getDisplayName } from 'domain/records';
import { formatCount } from 'utils/text';

function describeMedication({ id, archived }, doseCounts) {
  const countText = doseCounts && formatCount(doseCounts[id] ?? 0, 'dose');
  return [countText, archived && 'Archived'].filter(Boolean).join(' · ');
}

/** doseCounts holds the number of doses on the chosen dates by medication id, or is null while they are invalid. */
export function MedicationsSection({ control, doseCounts }) {
  const medications = useAppStore((state) => state.data.medications);
  const { value: selectedIds, onChange, error, containerRef } = useFormField({ control, name: 'medicationIds' });
  const allIds = medications.map(({ id }) => id);
  const isAllSelected = allIds.every((id) => selectedIds.includes(id));

  return (
    <Section title="Medications">
      <Column ref={containerRef} collapsable={false} gap="sm">
        {/* Under a long list the error would be off the screen. */}
        <ErrorBanner message={error} />
        <ListCard>
          {medications.length > 1 && (
            <OptionRow
              role="checkbox"
              icon="check-double"
              title="All medications"
              isSelected={isAllSelected}
              onPress={() => onChange(isAllSelected ? [] : allIds)}
            />
          )}
          {sortBy(medications, 'archived').map((medication) => (
            <OptionRow
              key={medication.id}
              role="checkbox"
              leading={<MedicationAvatar medication={medication} size={40} />}
              title={getDisplayName(medication)}
              subtitle={describeMedication(medication, doseCounts)}
              isSelected={selectedIds.includes(medication.id)}
              onPress={() => onChange(xor(selectedIds, [medication.id]))}
            />
          ))}
        </ListCard>
      </Column>
    </Section>
  );
}
