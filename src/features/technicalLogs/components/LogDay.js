import { Column, IconTile, ListCard, Row, Section, Text } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { styles } from 'features/technicalLogs/components/LogDay.style';
import { selectNow } from 'store/selectors';
import { formatClockTime, formatRelativeDay } from 'utils/timeFormat';

const LEVELS = {
  info: { label: 'Info', icon: 'info', color: 'onSurfaceVariant' },
  warn: { label: 'Warning', icon: 'exclamation-triangle', color: 'onWarningContainer' },
  error: { label: 'Error', icon: 'exclamation-circle', color: 'error' },
};

export function LogDay({ day, entries }) {
  const now = useAppStore(selectNow);
  return (
    <Section title={formatRelativeDay(day, now)}>
      <ListCard>
        {entries.map((entry) => (
          <LogRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}

function LogRow({ entry }) {
  const { isStacked } = useTheme();
  const clockTime = formatClockTime(Date.parse(entry.at), useLocale());
  const { label, icon, color } = LEVELS[entry.level];
  return (
    <Row accessible role="group" aria-label={`${entry.message}, ${label}, ${clockTime}`} style={styles.row}>
      {!isStacked && <IconTile icon={icon} color={color} size={32} />}
      <Column isFlexible>
        <Text variant="secondary" weight="semibold">
          {entry.message}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {label} · {clockTime}
        </Text>
      </Column>
    </Row>
  );
}
