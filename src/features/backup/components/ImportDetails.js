import { StyleSheet } from 'react-native';

import { LabeledValue, ListCard, Section, Text } from 'components/ui';
import { hasRecords } from 'domain/backup/collections';
import { describeChanges } from 'features/backup/importText';
import { SPACING } from 'styles/theme';

const SAFETY_BACKUP_NOTE = 'What’s on this phone is backed up first, so you can undo this in Backups.';

/** preview is a result of previewImport. */
export function ImportChanges({ preview, localData }) {
  const changes = describeChanges(preview);
  return (
    <Section title="What changes" footnote={preview.hasChanges && hasRecords(localData) && SAFETY_BACKUP_NOTE}>
      <ListCard>
        {changes.map(({ label, value, hasRemovals }) => (
          <LabeledValue
            key={label}
            label={label}
            value={value}
            valueColor={hasRemovals ? 'error' : 'onSurface'}
            style={styles.row}
          />
        ))}
        {changes.length === 0 && <Sentence>Nothing will be added, updated or removed.</Sentence>}
      </ListCard>
    </Section>
  );
}

/** Lists what the conversion of another app's file skipped or changed. */
export function ImportNotices({ notices }) {
  return (
    <Section title="Good to know">
      <ListCard>
        {notices.map((notice) => (
          <Sentence key={notice}>{notice}</Sentence>
        ))}
      </ListCard>
    </Section>
  );
}

function Sentence(props) {
  return <Text variant="secondary" color="onSurfaceVariant" style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
