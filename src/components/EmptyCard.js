import { Card, CardHeader, Text } from 'components/ui';

/** The empty state of a titled card. action is an optional element for its header. */
export function EmptyCard({ title, message, action }) {
  return (
    <Card gap="xs">
      <CardHeader title={title}>{action}</CardHeader>
      <Text variant="secondary" color="onSurfaceVariant">
        {message}
      </Text>
    </Card>
  );
}
