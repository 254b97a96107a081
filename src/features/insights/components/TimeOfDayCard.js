import sum from 'lodash/sum';

import { HourChart } from 'components/charts';
import { AdaptiveRow, Card, CardHeader, Column, Divider, Icon, LabeledValue, Row, Text } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { formatCount } from 'utils/text';

const PERIODS = [
  { name: 'Night', icon: 'moon', startHour: 0, endHour: 6 },
  { name: 'Morning', icon: 'coffee', startHour: 6, endHour: 12 },
  { name: 'Afternoon', icon: 'cloud-sun', startHour: 12, endHour: 18 },
  { name: 'Evening', icon: 'cloud-moon', startHour: 18, endHour: 24 },
];

export function TimeOfDayCard({ doseCountsByHour, color }) {
  return (
    <Card gap="sm">
      <CardHeader title="Doses by time of day" />
      <HourChart doseCounts={doseCountsByHour} color={color} />
      <Divider />
      <AdaptiveRow gap="xs">
        {PERIODS.map(({ name, icon, startHour, endHour }) => (
          <PeriodCount
            key={name}
            name={name}
            icon={icon}
            color={color}
            doseCount={sum(doseCountsByHour.slice(startHour, endHour))}
          />
        ))}
      </AdaptiveRow>
    </Card>
  );
}

function PeriodCount({ name, icon, color, doseCount }) {
  const { isStacked } = useTheme();

  if (isStacked) {
    return <LabeledValue label={name} value={String(doseCount)} />;
  }
  return (
    <Column accessible role="group" aria-label={`${name}, ${formatCount(doseCount, 'dose')}`} isFlexible align="center">
      <Row gap="sm">
        <Icon name={icon} size={14} color={color} />
        <Text variant="heading">{doseCount}</Text>
      </Row>
      <Text variant="fixed" color="onSurfaceVariant">
        {name}
      </Text>
    </Column>
  );
}
