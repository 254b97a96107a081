import { ControlGroup } from './ControlGroup';

export function DeviceControls({ services, onDone }) {
  const { authentication, device } = services;

  function reopenApp(authenticationResult) {
    authentication.setResult(authenticationResult);
    device.settingsStore.setState({ appState: 'background' });
    device.settingsStore.setState({ appState: 'active' });
  }

  const actions = [
    { label: 'Unlock succeeds', onPress: () => reopenApp('success') },
    { label: 'Unlock fails', onPress: () => reopenApp('failure') },
    { label: 'No passcode', onPress: () => reopenApp('unavailable') },
  ];
  return <ControlGroup title="Leave the app and return" actions={actions} onDone={onDone} />;
}
