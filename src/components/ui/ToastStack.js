import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from 'components/ui/Toast';
import { useReloadBlocker } from 'contexts/ReloadContext';
import { SPACING } from 'styles/theme';

/** Clears the tab bar and the bottom button of a screen. */
const BOTTOM_OFFSET = 66;

export function ToastStack({ toasts, onDismiss }) {
  const insets = useSafeAreaInsets();
  useReloadBlocker();

  return (
    <ScrollView
      role="status"
      alwaysBounceVertical={false}
      style={[styles.stack, { bottom: Math.max(insets.bottom, SPACING.md) + BOTTOM_OFFSET }]}
      contentContainerStyle={styles.content}
    >
      {toasts.map((toast) => (
        <Toast key={toast.id} toast={toast} onDismiss={onDismiss} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: 0, right: 0, maxHeight: '70%' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
