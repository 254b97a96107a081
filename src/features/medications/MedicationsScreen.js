import { useDeferredValue } from 'react';

import { EmptyState, IconButton, ListCard, ListRow, TabScreen, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { ExportPrompt } from 'features/backup/components/ExportPrompt';
import { LogSheet } from 'features/doses/LogSheet';
import { DoseTimeline } from 'features/medications/components/DoseTimeline';
import { MedicationCard } from 'features/medications/components/MedicationCard';
import { InboxNotices } from 'features/voice/components/InboxNotices';
import { useModal } from 'hooks/useModal';
import { selectActiveMedications, selectArchivedMedications } from 'store/selectors';

/** The first frame after a launch draws only as many cards as a screen can hold. */
const FIRST_FRAME_CARD_COUNT = 5;

export function MedicationsScreen({ navigation }) {
  const medications = useAppStore(selectActiveMedications);
  const archivedCount = useAppStore(selectArchivedMedications).length;
  const logSheet = useModal();
  const hasMedications = medications.length > 0;
  const addAction = { icon: 'plus', label: 'Add medication', onPress: () => navigation.navigate('DrugSearch') };

  return (
    <>
      <TabScreen title="Medications" action={hasMedications && <IconButton variant="filled" {...addAction} />}>
        <InboxNotices />
        {hasMedications ? (
          <MedicationList medications={medications} onOpenLogSheet={logSheet.open} />
        ) : (
          <EmptyState
            icon="pills"
            title="No medications yet"
            message="Add one you take as needed, and see at a glance when you last took it."
            action={addAction}
          />
        )}
        <ExportPrompt />
        {archivedCount > 0 && (
          <ListCard>
            <ListRow
              icon="archive"
              color="onSurfaceVariant"
              title="Archived"
              value={String(archivedCount)}
              onPress={() => navigation.navigate('ArchivedMedications')}
            />
          </ListCard>
        )}
      </TabScreen>
      <LogSheet modal={logSheet} />
    </>
  );
}

function MedicationList({ medications, onOpenLogSheet }) {
  // With large text the timeline comes last, so that the first badge is on the screen without scrolling.
  const { isStacked } = useTheme();
  const cardCount = useDeferredValue(Infinity, FIRST_FRAME_CARD_COUNT);
  return (
    <>
      {!isStacked && <DoseTimeline />}
      {medications.slice(0, cardCount).map((medication) => (
        <MedicationCard key={medication.id} medication={medication} onOpenLogSheet={onOpenLogSheet} />
      ))}
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        Hold Log to record your usual dose now.
      </Text>
      {isStacked && <DoseTimeline />}
    </>
  );
}
