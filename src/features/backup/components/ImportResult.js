import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { countEvents } from 'domain/eventSeries';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { selectData } from 'store/selectors';
import { formatCount } from 'utils/text';

/** title is "Import" or "Restore". */
export function ImportResult({ title }) {
  const navigation = useNavigation();
  const { medications, doseEvents } = useAppStore(selectData);
  const medicationsText = formatCount(medications.length, 'medication');
  const message = `You have ${medicationsText} and ${formatCount(countEvents(doseEvents), 'dose')}.`;
  useAnnouncement(`${title} complete. ${message}`);

  return (
    <StackScreen title={title} footer={<Button label="Done" onPress={() => navigation.popToTop()} />}>
      <EmptyState icon="check" title={`${title} complete`} message={message} />
    </StackScreen>
  );
}
