import { Button, EmptyState, Screen } from 'components/ui';

export function LockScreen({ onUnlock }) {
  return (
    <Screen footer={<Button icon="unlock" label="Unlock" onPress={onUnlock} />}>
      <EmptyState icon="lock" title="Sincedose is locked" message="Unlock it the same way you unlock your phone." />
    </Screen>
  );
}
