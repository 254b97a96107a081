import { ListCard, ListRow, StackScreen } from 'components/ui';
import { LicenseText } from 'features/about/components/LicenseText';
import { FONT_CREDITS } from 'features/about/licenses/fontCredits';
import OPEN_FONT_LICENSE_LINES from 'features/about/licenses/openFontLicense.json';

export function FontLicensesScreen() {
  return (
    <StackScreen title="Font and icon licences">
      <ListCard>
        {FONT_CREDITS.map(({ name, copyright }) => (
          <ListRow key={name} title={name} subtitle={copyright} />
        ))}
      </ListCard>
      <LicenseText lines={OPEN_FONT_LICENSE_LINES} />
    </StackScreen>
  );
}
