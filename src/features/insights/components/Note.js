import { Icon, Row, Text } from 'components/ui';

export function Note({ icon, text }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={14} color="onSurfaceVariant" />
      <Text variant="secondary" color="onSurfaceVariant">
        {text}
      </Text>
    </Row>
  );
}
