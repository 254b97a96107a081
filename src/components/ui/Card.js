import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useStyles } from 'contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

export function Card({ gap = 'md', style, ...props }) {
  const styles = useStyles(createStyles);
  return <Column gap={gap} style={[styles.card, style]} {...props} />;
}

/** The title of a card. children stand at its right: a text Button or a figure. */
export function CardHeader({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row wraps justify="space-between" style={styles.header}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Card gap="none" style={styles.list} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
      boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
    },
    // The header is as tall as a touch target, and overlaps the card's padding so that the title stays at the top.
    header: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.md, marginBottom: -SPACING.sm, rowGap: 0 },
    title: { paddingVertical: SPACING.md },
    list: { paddingVertical: 0 },
    divider: { height: 1, backgroundColor: colors.outlineVariant },
  });
