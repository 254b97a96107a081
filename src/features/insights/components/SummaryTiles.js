import { describeAverage, describeTrend } from 'domain/statistics/statisticsText';
import { StatisticTile, TileRow } from 'features/insights/components/StatisticTile';

export function SummaryTiles({ totals, trend }) {
  const dayCount = totals.days.length;
  return (
    <TileRow>
      <StatisticTile label="Average" {...describeAverage(totals)} />
      <StatisticTile label="Active days" value={String(totals.activeDayCount)} detail={`of ${dayCount}`} />
      <StatisticTile label="Trend" {...describeTrend(trend, dayCount)} />
    </TileRow>
  );
}
