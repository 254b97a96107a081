import { View } from 'react-native';

import { IconTile } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { describeStockEvent } from 'domain/history/historyText';
import { findMedication, getDisplayName } from 'domain/records';
import { toSpokenText } from 'domain/units';
import { CardSegment, EventSummary } from 'features/history/components/EventRow';
import { formatClockTime } from 'utils/timeFormat';

const TILES_BY_REASON = {
  refill: { icon: 'prescription-bottle', color: 'primary' },
  adjust: { icon: 'clipboard-check', color: 'onSurfaceVariant' },
};

export function StockRow({ stockEvent, data, isFirst, isLast }) {
  const medication = findMedication(data, stockEvent.medicationId);
  const timeText = formatClockTime(Date.parse(stockEvent.at), useLocale());
  const name = getDisplayName(medication);
  const details = describeStockEvent(stockEvent, medication);
  const tile = <IconTile isRound {...TILES_BY_REASON[stockEvent.reason]} />;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View accessible role="group" aria-label={[name, timeText, toSpokenText(details)].join(', ')}>
        <EventSummary leading={tile} name={name} timeText={timeText} details={details} />
      </View>
    </CardSegment>
  );
}
