import { Banner, StackScreen } from 'components/ui';
import { LicenseText } from 'features/about/components/LicenseText';
import GPL_LINES from 'features/about/licenses/gpl3.json';

export function LicenseScreen() {
  return (
    <StackScreen title="Licence">
      <Banner
        tone="success"
        icon="balance-scale"
        title="Sincedose is free software"
        message="You may use, study, change and share it under the terms below. It comes with no warranty."
      />
      <LicenseText lines={GPL_LINES} />
    </StackScreen>
  );
}
