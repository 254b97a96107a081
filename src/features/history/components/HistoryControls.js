import { useNavigation } from '@react-navigation/native';

import { DayField } from 'components/DayField';
import { MedicationFilter } from 'components/MedicationFilter';
import { Banner, Button, Column, IconButton, SearchField, TabHeader } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { MAX_CLINICAL_NAME_LENGTH } from 'domain/constants';
import { formatHistoryDay } from 'domain/history/historyText';
import { selectMedication, selectToday } from 'store/selectors';

/** The title and the filter controls. onChange receives the changed fields of filter. */
export function HistoryControls({ filter, onChange }) {
  const { medicationId, query, lastDay } = filter;
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const today = useAppStore(selectToday);
  const isArchived = useAppStore((state) => selectMedication(state, medicationId)?.archived);

  const dateAction =
    lastDay === null ? (
      <IconButton icon="calendar-alt" label="Go to a date" onPress={() => onChange({ lastDay: today })} />
    ) : (
      <Button variant="text" label="Show latest" onPress={() => onChange({ lastDay: null })} />
    );
  return (
    <Column gap="md">
      <TabHeader title="History" action={dateAction} />
      <SearchField
        label={isStacked ? 'Search' : 'Search names and notes'}
        maxLength={MAX_CLINICAL_NAME_LENGTH}
        value={query}
        onChangeText={(text) => onChange({ query: text })}
      />
      <MedicationFilter medicationId={medicationId} onChange={(id) => onChange({ medicationId: id })} />
      {lastDay !== null && (
        <DayField
          isLabelHidden
          label="Latest date shown"
          valueText={`${formatHistoryDay(lastDay, today)} and earlier`}
          day={lastDay}
          maximumDay={today}
          onChange={(day) => onChange({ lastDay: day })}
        />
      )}
      {isArchived && (
        <Banner
          tone="success"
          icon="archive"
          message="This medication is archived."
          action={{
            label: 'View medication',
            onPress: () => navigation.navigate('MedicationDetail', { medicationId }),
          }}
        />
      )}
    </Column>
  );
}
