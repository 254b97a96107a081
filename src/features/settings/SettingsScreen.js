import { View } from 'react-native';

import { ChipGroup, ListCard, ListRow, Section, SwitchRow, TabScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { AppLockRow } from 'features/appLock/AppLockRow';
import { DataSection } from 'features/backup/components/DataSection';
import { EraseDataRow } from 'features/backup/components/EraseDataRow';
import { styles } from 'features/settings/SettingsScreen.style';
import { useUpdatePreferences } from 'hooks/useUpdatePreferences';
import { selectPreferences } from 'store/selectors';
import { getFont } from 'styles/fonts';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }) {
  const preferences = useAppStore(selectPreferences);
  const updatePreferences = useUpdatePreferences();

  return (
    <TabScreen title="Settings">
      <Section title="Appearance">
        <ListCard>
          <View style={styles.themeChoice}>
            <ChipGroup
              label="Theme"
              options={THEME_OPTIONS}
              value={preferences.theme}
              onChange={(theme) => updatePreferences({ theme })}
            />
          </View>
          <ListRow
            icon="font"
            title="Font"
            value={getFont(preferences.fontFamily).name}
            onPress={() => navigation.navigate('Font')}
          />
        </ListCard>
      </Section>
      <DataSection />
      <Section title="Privacy">
        <ListCard>
          <AppLockRow />
          <SwitchRow
            icon="eye-slash"
            title="Hide names in alerts"
            subtitle="Refill and wait alerts"
            isOn={preferences.hideAlertNames}
            onChange={(hideAlertNames) => updatePreferences({ hideAlertNames })}
          />
          <EraseDataRow />
        </ListCard>
      </Section>
      <Section title="More">
        <ListCard>
          <ListRow icon="microphone" title="Voice and watch" onPress={() => navigation.navigate('VoiceAndWatch')} />
          <ListRow icon="heart" title="Tip jar" onPress={() => navigation.navigate('TipJar')} />
          <ListRow icon="clipboard-list" title="Technical logs" onPress={() => navigation.navigate('TechnicalLogs')} />
          <ListRow icon="info" title="About" onPress={() => navigation.navigate('About')} />
        </ListCard>
      </Section>
    </TabScreen>
  );
}
