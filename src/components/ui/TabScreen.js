import { useTabBarHeight } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from 'components/ui/Layout';
import { ScrollArea } from 'components/ui/ScrollArea';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from 'styles/theme';

/** Returns the bottom padding that keeps the end of a list clear of the tab bar. */
export function useTabBottomPadding() {
  return useTabBarHeight() + SPACING.lg;
}

/** The large title of a tab. action stands at its right. */
export function TabHeader({ title, action }) {
  return (
    <Row wraps justify="space-between" gap="none" style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

/** The background and safe area of a tab, for a screen that scrolls with a virtualised list of its own. */
export function TabContainer({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.container, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

export function TabScreen({ title, action, children }) {
  const bottomPadding = useTabBottomPadding();
  return (
    <TabContainer>
      <ScrollArea bottomPadding={bottomPadding}>
        <TabHeader title={title} action={action} />
        {children}
      </ScrollArea>
    </TabContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.sm },
  title: { letterSpacing: -0.5, paddingVertical: SPACING.xs },
});
