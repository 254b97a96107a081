import { Card, Text } from 'components/ui';

export function DisclaimerCard() {
  return (
    <Card gap="sm">
      <Text role="heading" aria-level={2} weight="semibold">
        This app gives no medical advice
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        It checks only the doses you log against the limits you enter. Follow your label, doctor or pharmacist, and
        never delay emergency medicine because of it.
      </Text>
    </Card>
  );
}
