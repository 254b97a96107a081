import sortBy from 'lodash/sortBy';

import { ChipGroup } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { getNameWithArchiveState } from 'domain/records';
import { useStoreWhileFocused } from 'hooks/useStoreWhileFocused';
import { getMedicationColor } from 'styles/theme';

/** A choice between All, for which medicationId is null, and each medication. Archived ones come last. */
export function MedicationFilter({ medicationId, onChange }) {
  const theme = useTheme();
  const medications = useStoreWhileFocused((state) => state.data.medications);
  const medicationOptions = sortBy(medications, 'archived').map((medication) => ({
    value: medication.id,
    label: getNameWithArchiveState(medication),
    color: getMedicationColor(theme, medication),
    hasDot: true,
  }));

  return (
    <ChipGroup
      layout="scroll"
      label="Medication"
      options={[{ value: null, label: 'All' }, ...medicationOptions]}
      value={medicationId}
      onChange={onChange}
    />
  );
}
