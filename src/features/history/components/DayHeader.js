import { StyleSheet } from 'react-native';

import { Caption, Row, Text } from 'components/ui';
import { formatHistoryDay, summarizeDayEntries } from 'domain/history/historyText';
import { toSpokenText } from 'domain/units';
import { SPACING } from 'styles/theme';

export function DayHeader({ day, today, entries, filter }) {
  const title = formatHistoryDay(day, today);
  const summary = summarizeDayEntries(entries, filter);

  return (
    <Row
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${title}, ${toSpokenText(summary)}`}
      wraps
      justify="space-between"
      style={styles.header}
    >
      <Caption>{title}</Caption>
      <Text variant="caption" color="onSurfaceVariant">
        {summary}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
