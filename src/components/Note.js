import { Icon, Row, Text } from 'components/ui';

export function Note({ icon, text, color = 'onSurfaceVariant' }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={14} color={color} />
      <Text variant="secondary" color={color}>
        {text}
      </Text>
    </Row>
  );
}
