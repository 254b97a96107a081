import { useDeferredValue, useState } from 'react';

import { MedicationFilter } from 'components/MedicationFilter';
import { Note } from 'components/Note';
import { ChipGroup, EmptyState, IconButton, TabScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useMedicationColor } from 'contexts/ThemeContext';
import { countEvents } from 'domain/eventSeries';
import { DailyTotalsCard } from 'features/insights/components/DailyTotalsCard';
import { IndicationsCard, ReliefCard } from 'features/insights/components/DoseCountCards';
import { EmptyRange } from 'features/insights/components/EmptyRange';
import { GapTiles } from 'features/insights/components/GapTiles';
import { HeatmapCard } from 'features/insights/components/HeatmapCard';
import { SummaryTiles } from 'features/insights/components/SummaryTiles';
import { TimeOfDayCard } from 'features/insights/components/TimeOfDayCard';
import { DEFAULT_DAY_COUNT, RANGE_OPTIONS } from 'features/insights/rangeOptions';
import { useInsights } from 'features/insights/useInsights';
import { selectMedication } from 'store/selectors';

export function InsightsScreen({ navigation, route }) {
  const { medicationId: requestedId } = route.params ?? {};
  // A medication that was deleted while it was selected gives null, which is All.
  const medication = useAppStore((state) => selectMedication(state, requestedId));
  const medicationId = medication?.id ?? null;
  const hasDoses = useAppStore((state) => countEvents(state.data.doseEvents) > 0);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const insights = useInsights(medicationId, dayCount);

  if (!hasDoses) {
    return (
      <TabScreen title="Insights">
        <EmptyState
          icon="chart-bar"
          title="No doses to chart yet"
          message="Log a dose, and your totals and patterns appear here."
          action={{ label: 'Go to Medications', onPress: () => navigation.navigate('Medications') }}
        />
      </TabScreen>
    );
  }

  const reportButton = (
    <IconButton
      icon="file-medical-alt"
      label="Report for your doctor"
      onPress={() => navigation.navigate('Report', { medicationId })}
    />
  );
  return (
    <TabScreen title="Insights" action={reportButton}>
      <ChipGroup label="Range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
      <MedicationFilter medicationId={medicationId} onChange={(id) => navigation.setParams({ medicationId: id })} />
      {medication?.archived && <Note icon="archive" text="Archived. Its past doses still count here." />}
      {insights.totals.doseCount > 0 ? (
        // The key clears the charts' selected days.
        <InsightCards key={`${medicationId}/${dayCount}`} insights={insights} medication={medication} />
      ) : (
        <EmptyRange medication={medication} dayCount={dayCount} onChangeDayCount={setDayCount} />
      )}
    </TabScreen>
  );
}

function InsightCards({ insights, medication }) {
  // The first frame draws only the cards that fit on the screen.
  const showsPatterns = useDeferredValue(true, false);
  return (
    <>
      <SummaryTiles totals={insights.totals} trend={insights.trend} />
      <DailyTotalsCard title="Daily totals" totals={insights.totals} medication={medication} />
      <HeatmapCard totals={insights.totals} medication={medication} />
      {showsPatterns && <PatternCards insights={insights} medication={medication} />}
    </>
  );
}

function PatternCards({ insights, medication }) {
  const color = useMedicationColor(medication);
  const { totals, doseCountsByHour, gaps, indications, reliefRatings } = insights;
  return (
    <>
      <TimeOfDayCard doseCountsByHour={doseCountsByHour} color={color} />
      {gaps && <GapTiles gaps={gaps} isForAllMedications={medication === null} />}
      <IndicationsCard indications={indications} totalDoseCount={totals.doseCount} color={color} />
      <ReliefCard reliefRatings={reliefRatings} totalDoseCount={totals.doseCount} color={color} />
    </>
  );
}
