import { Platform } from 'react-native';

import { IconButton, ListCard, ListRow, Section } from 'components/ui';
import { useWatchState } from 'features/voice/useWatchState';

const INSTALL_HINT =
  Platform.OS === 'ios'
    ? 'Install Sincedose in the Watch app on this phone'
    : 'Install Sincedose from your watch’s Play Store';

const ROWS_BY_STATE = {
  loading: { icon: 'ellipsis-h', title: 'Looking for your watch…' },
  connected: { icon: 'check', color: 'primary', title: 'Connected', subtitle: 'One tap logs your usual dose' },
  installed: { icon: 'clock', title: 'Installed', subtitle: 'Doses wait on your watch until it reaches this phone' },
  notInstalled: { icon: 'download', title: 'Not on your watch yet', subtitle: INSTALL_HINT },
  notPaired: { icon: 'unlink', title: 'No watch found', subtitle: 'Pair a watch and keep it near this phone' },
  unsupported: { icon: 'ban', title: 'Not available', subtitle: 'Sincedose can’t use a watch on this device' },
  failed: { icon: 'exclamation-circle', color: 'error', title: 'Couldn’t check your watch' },
};

export function WatchSection() {
  const { watchState, refreshWatchState } = useWatchState();
  const canRefresh = !['loading', 'connected', 'unsupported'].includes(watchState);

  return (
    <Section
      title={Platform.OS === 'ios' ? 'Apple Watch' : 'Wear OS watch'}
      footnote="After a dose, your watch says “waiting for phone” until Sincedose next runs here and checks your limits."
    >
      <ListCard>
        <ListRow
          color="onSurfaceVariant"
          {...ROWS_BY_STATE[watchState]}
          trailing={canRefresh && <IconButton icon="sync-alt" label="Check again" onPress={refreshWatchState} />}
        />
      </ListCard>
    </Section>
  );
}
