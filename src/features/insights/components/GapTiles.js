import { getDisplayName } from 'domain/records';
import { StatisticTile, TileRow } from 'features/insights/components/StatisticTile';
import { useStoreWhileFocused } from 'hooks/useStoreWhileFocused';
import { selectMedication } from 'store/selectors';
import { formatDay, formatDuration, formatSpokenDuration } from 'utils/timeFormat';

const MAX_FIGURE_LENGTH = '23h 59m'.length;

/** gaps is the result of getDoseGaps. */
export function GapTiles({ gaps: { medianMs, shortest }, isForAllMedications }) {
  const medication = useStoreWhileFocused((state) => selectMedication(state, shortest.medicationId));
  const dayText = `on ${formatDay(shortest.day, 'MMM D')}`;

  return (
    <TileRow>
      <GapTile
        label="Typical gap"
        durationMs={medianMs}
        detail={isForAllMedications ? 'between doses of the same medication' : 'between doses'}
      />
      <GapTile
        label="Shortest gap"
        durationMs={shortest.durationMs}
        detail={isForAllMedications ? `${dayText}, ${getDisplayName(medication)}` : dayText}
      />
    </TileRow>
  );
}

function GapTile({ durationMs, ...props }) {
  return (
    <StatisticTile
      value={formatDuration(durationMs)}
      spokenValue={formatSpokenDuration(durationMs)}
      maxFigureLength={MAX_FIGURE_LENGTH}
      {...props}
    />
  );
}
