import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyCard } from 'components/EmptyCard';
import { Button, Card, CardHeader, Divider, ListRow } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { formatDoseDayAndTime } from 'domain/doseText';
import { listLatestEvents } from 'domain/eventSeries';
import { formatAmount } from 'domain/units';
import { useOpenTab } from 'hooks/useOpenTab';
import { selectNow } from 'store/selectors';
import { SPACING } from 'styles/theme';

const RECENT_DOSE_COUNT = 5;

export function RecentDosesCard({ medication, onEditDose }) {
  const openTab = useOpenTab();
  const doseEvents = useAppStore((state) => state.data.doseEvents);
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const doses = listLatestEvents(doseEvents, 'medicationId', medication.id, RECENT_DOSE_COUNT);

  if (doses.length === 0) {
    return <EmptyCard title="Recent doses" message="Doses you log appear here." />;
  }
  return (
    <Card gap="none" style={styles.card}>
      <CardHeader title="Recent doses">
        <Button variant="text" label="See all" onPress={() => openTab('History', { medicationId: medication.id })} />
      </CardHeader>
      {doses.map((dose, index) => (
        <Fragment key={dose.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={formatAmount(dose.amount, dose.unit)}
            subtitle={dose.indication}
            value={formatDoseDayAndTime(dose, now, locale)}
            accessibilityHint="Edits this dose"
            onPress={() => onEditDose(dose)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
});
