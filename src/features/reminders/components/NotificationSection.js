import { StyleSheet } from 'react-native';

import { AppLogo } from 'components/AppLogo';
import { useFormField } from 'components/form';
import { Column, ListCard, Row, Section, SwitchRow, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { getReminderText } from 'domain/reminders/notificationText';
import { selectMedication } from 'store/selectors';
import { RADII, SPACING } from 'styles/theme';

export function NotificationSection({ control, medicationId }) {
  const medication = useAppStore((state) => selectMedication(state, medicationId));
  const { value: hideName, onChange: setHideName } = useFormField({ control, name: 'hideName' });
  const { value: enabled, onChange: setEnabled } = useFormField({ control, name: 'enabled' });

  return (
    <Section title="Notification">
      <ListCard>
        <Column>
          <NotificationPreview {...getReminderText(medication, { hideName })} />
          <SwitchRow icon="eye-slash" title="Hide name" isOn={hideName} onChange={setHideName} />
        </Column>
        <SwitchRow icon="bell" title="Enabled" isOn={enabled} onChange={setEnabled} />
      </ListCard>
    </Section>
  );
}

function NotificationPreview({ title, body }) {
  const { isStacked } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row accessible role="group" aria-label={`Preview: ${title}. ${body}`} style={styles.preview}>
      {!isStacked && <AppLogo size={36} />}
      <Column isFlexible>
        <Text variant="secondary" weight="semibold">
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    preview: {
      marginTop: SPACING.lg,
      marginBottom: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADII.button,
      backgroundColor: colors.surfaceVariant,
    },
  });
