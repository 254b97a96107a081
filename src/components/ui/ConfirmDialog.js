import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from 'components/ui/AppModal';
import { ErrorBanner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { IconTile } from 'components/ui/IconTile';
import { Column } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { useSubmit } from 'hooks/useSubmit';
import { RADII, SPACING } from 'styles/theme';

/**
 * A question with one button for each of actions, which hold Button props, and a cancel button.
 * The dialog closes when an action's onPress has finished. If it rejects, the dialog stays and shows the error.
 */
export function ConfirmDialog({ modal, title, ...props }) {
  return (
    <AppModal modal={modal} label={title}>
      <DialogContent title={title} onClose={modal.close} {...props} />
    </AppModal>
  );
}

function DialogContent({ icon, color, title, message, actions, cancelLabel = 'Cancel', onClose, children }) {
  const styles = useStyles(createStyles);
  const { isStacked } = useTheme();
  const insets = useSafeAreaInsets();
  const { submit, isSubmitting, errorMessage } = useSubmit(async (action) => {
    await action.onPress();
    onClose();
  });
  const insetStyle = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  // With large text, three buttons would leave no room for the question.
  const areButtonsPinned = actions.length === 1;
  const buttons = (
    <Column gap="sm" style={styles.buttons}>
      {actions.map((action) => (
        <Button key={action.label} color={color} {...action} disabled={isSubmitting} onPress={() => submit(action)} />
      ))}
      <Button variant="outlined" label={cancelLabel} disabled={isSubmitting} onPress={onClose} />
    </Column>
  );

  return (
    <View style={[styles.dialog, insetStyle]}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {icon && !isStacked && <IconTile icon={icon} color={color} size={52} />}
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {/* A pinned button can be pressed without scrolling, so its error is at the top. */}
        {areButtonsPinned && <ErrorBanner message={errorMessage} />}
        {message && (
          <Text variant={isStacked ? 'secondary' : 'body'} color="onSurfaceVariant">
            {message}
          </Text>
        )}
        {children}
        {!areButtonsPinned && <ErrorBanner message={errorMessage} />}
        {!areButtonsPinned && buttons}
      </ScrollView>
      {areButtonsPinned && <View style={styles.footer}>{buttons}</View>}
    </View>
  );
}

function createStyles({ colors, isStacked }) {
  const padding = isStacked ? SPACING.lg : SPACING.xl;
  return StyleSheet.create({
    dialog: {
      flexShrink: 1,
      marginHorizontal: isStacked ? SPACING.sm : SPACING.xl,
      borderRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    scroll: { flexGrow: 0 },
    content: { gap: SPACING.md, padding, paddingBottom: 0 },
    buttons: { marginTop: SPACING.sm, marginBottom: padding },
    footer: { paddingHorizontal: padding, paddingTop: isStacked ? 0 : SPACING.md },
  });
}
