import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from 'components/ui/Layout';
import { ScrollArea } from 'components/ui/ScrollArea';
import { useStyles } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/**
 * A full screen inside the safe area and above the keyboard: header, scrolling children, and footer buttons.
 * With isScrollable false, children fill the space and bring their own list.
 */
export function Screen({ header, footer, isScrollable = true, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollArea bottomPadding={SPACING.lg + (footer ? 0 : insets.bottom)}>{children}</ScrollArea>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
  });
