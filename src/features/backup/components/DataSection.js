import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { ListCard, ListRow, Section, SwitchRow } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { describeBackups, describeLastExport } from 'features/backup/backupText';
import { useExport } from 'features/backup/useExport';
import { usePickImportFile } from 'features/backup/usePickImportFile';
import { useUpdatePreferences } from 'hooks/useUpdatePreferences';
import { selectPreferences, selectToday } from 'store/selectors';

export function DataSection() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { autoBackup, lastExportAt } = useAppStore(selectPreferences);
  const backups = useAppStore((state) => state.backups);
  const today = useAppStore(selectToday);
  const updatePreferences = useUpdatePreferences();
  const pickImportFile = usePickImportFile();
  const { exportData, isExporting } = useExport();

  return (
    <Section
      title="Your data"
      footnote="Backups stay on this phone, outside its cloud backup. Export to keep a copy somewhere else."
    >
      <ListCard>
        <ListRow
          icon="file-export"
          title="Export JSON"
          subtitle={isExporting ? 'Preparing your file…' : describeLastExport(lastExportAt, today)}
          trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
          onPress={exportData}
        />
        <ListRow
          icon="file-import"
          title="Import JSON"
          subtitle="Sincedose, As Needed or MedTimer"
          onPress={pickImportFile}
        />
        <SwitchRow
          icon="sync-alt"
          title="Automatic backup"
          subtitle="Once a day, on this phone"
          isOn={autoBackup}
          onChange={(isOn) => updatePreferences({ autoBackup: isOn })}
        />
        <ListRow
          icon="history"
          title="Backups"
          subtitle={describeBackups(backups, today)}
          onPress={() => navigation.navigate('Backups')}
        />
      </ListCard>
    </Section>
  );
}
