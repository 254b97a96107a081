import { StyleSheet } from 'react-native';

import { AdaptiveCell, AdaptiveRow, Column, Text } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { RECORD_LABELS } from 'domain/backup/collections';
import { selectNow } from 'store/selectors';
import { RADII, SPACING } from 'styles/theme';
import { formatCount, isSingular } from 'utils/text';
import { formatDayAndTime } from 'utils/timeFormat';

const COUNTED_COLLECTION_NAMES = ['medications', 'doseEvents', 'reminders'];

/** Shows when file, a result of parseImportFile, was made and how much it holds. */
export function ImportFileCard({ title, file }) {
  const styles = useStyles(createStyles);
  const now = useAppStore(selectNow);
  const locale = useLocale();

  return (
    <Column gap="md" style={styles.card}>
      <Column>
        <Text role="heading" aria-level={2} variant="heading" color="onPrimaryContainer">
          {title}
        </Text>
        <Text variant="secondary" color="onPrimaryContainer">
          {formatDayAndTime(Date.parse(file.exportedAt), now, locale)}
        </Text>
      </Column>
      <AdaptiveRow gap="sm" align="stretch">
        {COUNTED_COLLECTION_NAMES.map((name) => (
          <RecordCount key={name} count={file.collections[name].length} label={RECORD_LABELS[name]} />
        ))}
      </AdaptiveRow>
    </Column>
  );
}

function RecordCount({ count, label }) {
  const styles = useStyles(createStyles);
  return (
    <AdaptiveCell accessible role="group" aria-label={formatCount(count, label)} style={styles.tile}>
      <Text variant="figure">{count}</Text>
      <Text variant="caption" color="onSurfaceVariant">
        {isSingular(count) ? label : `${label}s`}
      </Text>
    </AdaptiveCell>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.primaryContainer },
    tile: {
      alignItems: 'center',
      paddingVertical: SPACING.md,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
  });
