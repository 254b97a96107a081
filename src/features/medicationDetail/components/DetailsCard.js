import { Card, CardHeader, Text } from 'components/ui';

export function DetailsCard({ medication }) {
  const { clinicalName, strength, form, conceptId, notes } = medication;
  const details = [strength, form, conceptId && `RxNorm ${conceptId}`].filter(Boolean).join(' · ');
  return (
    <Card gap="xs">
      <CardHeader title="Details" />
      <Text weight="semibold">{clinicalName}</Text>
      {details !== '' && (
        <Text variant="secondary" color="onSurfaceVariant">
          {details}
        </Text>
      )}
      {Boolean(notes) && <Text variant="secondary">{notes}</Text>}
    </Card>
  );
}
