import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { IconButton } from 'components/ui/IconButton';
import { Row } from 'components/ui/Layout';
import { Screen } from 'components/ui/Screen';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

const MAX_HEADER_TITLE_LENGTH = 32;

/** A Screen with a back button. actions are IconButtons at the right of the header. */
export function StackScreen({ title, actions, isScrollable = true, children, ...props }) {
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  // A title that would make the header tall scrolls with the content instead of being cut off.
  const isTitleInContent = isScrollable && (isStacked || title.length > MAX_HEADER_TITLE_LENGTH);
  const titleText = (
    <Text role="heading" variant="heading">
      {title}
    </Text>
  );
  const header = (
    <Row style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <Row isFlexible>{!isTitleInContent && titleText}</Row>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );

  return (
    <Screen header={header} isScrollable={isScrollable} {...props}>
      {isTitleInContent && titleText}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: 10 },
});
