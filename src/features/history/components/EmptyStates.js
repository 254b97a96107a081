import { useNavigation } from '@react-navigation/native';

import { EmptyState } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { selectActiveMedications } from 'store/selectors';

export function NoHistoryState() {
  const navigation = useNavigation();
  const hasMedications = useAppStore(selectActiveMedications).length > 0;
  const action = hasMedications
    ? { label: 'Go to Medications', onPress: () => navigation.navigate('Medications') }
    : { icon: 'plus', label: 'Add medication', onPress: () => navigation.navigate('DrugSearch') };

  return (
    <EmptyState
      icon="history"
      title="No history yet"
      message="Each dose and refill you log appears here, day by day."
      action={action}
    />
  );
}

/** Returns the words for a filter that matches nothing, and the changes to filter that its button makes. */
function describeNoResults({ medicationId, query, lastDay }) {
  if (query.trim() !== '') {
    const isNarrowed = medicationId !== null || lastDay !== null;
    return {
      icon: 'search',
      title: 'No matches',
      message: `No name, reason or note ${isNarrowed ? 'in this part of your history ' : ''}matches “${query.trim()}”.`,
      actionLabel: isNarrowed ? 'Search all history' : 'Show all history',
      changes: isNarrowed ? { medicationId: null, lastDay: null } : { query: '' },
    };
  }
  if (lastDay !== null) {
    return {
      icon: 'calendar-alt',
      title: 'Nothing this early',
      message: 'This history starts after this date.',
      actionLabel: 'Show latest',
      changes: { lastDay: null },
    };
  }
  return {
    icon: 'history',
    title: 'No doses yet',
    message: 'Nothing has been logged for this medication so far.',
    actionLabel: 'Show all history',
    changes: { medicationId: null, query: '' },
  };
}

export function NoResultsState({ filter, onChange }) {
  const { icon, title, message, actionLabel, changes } = describeNoResults(filter);
  const action = { variant: 'outlined', label: actionLabel, onPress: () => onChange(changes) };
  useAnnouncement(title);
  return <EmptyState icon={icon} title={title} message={message} action={action} />;
}
