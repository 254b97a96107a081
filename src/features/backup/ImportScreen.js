import { useNavigation } from '@react-navigation/native';

import { Card, EmptyState, LoadingState, Meter, StackScreen } from 'components/ui';
import { useReloadBlocker } from 'contexts/ReloadContext';
import { UnsupportedFileError } from 'domain/backup/UnsupportedFileError';
import { getErrorMessage } from 'domain/errors';
import { ImportPreview } from 'features/backup/components/ImportPreview';
import { usePickImportFile } from 'features/backup/usePickImportFile';
import { usePreparedImport } from 'features/backup/usePreparedImport';
import { useAnnouncement } from 'hooks/useAnnouncement';

/** route.params is { pickedFile } for an import, or { backupId } for a restore. */
export function ImportScreen({ route }) {
  const source = route.params;
  return <ImportSteps key={source.backupId ?? source.pickedFile.uri} source={source} />;
}

function ImportSteps({ source }) {
  const { progress, preparedImport, error } = usePreparedImport(source);
  const title = source.backupId ? 'Restore' : 'Import';
  useReloadBlocker();

  if (preparedImport) {
    return <ImportPreview title={title} preparedImport={preparedImport} />;
  }
  return (
    <StackScreen title={title}>
      {error ? (
        <ImportError error={error} isRestore={Boolean(source.backupId)} />
      ) : (
        <ImportProgress fraction={progress} />
      )}
    </StackScreen>
  );
}

function ImportProgress({ fraction }) {
  return (
    <Card>
      <LoadingState message="Checking the file…" />
      <Meter label="Nothing changes until you confirm" value={`${Math.floor(fraction * 100)}%`} fraction={fraction} />
    </Card>
  );
}

function ImportError({ error, isRestore }) {
  const navigation = useNavigation();
  const pickImportFile = usePickImportFile();
  const isUnsupported = error instanceof UnsupportedFileError;
  const title = isUnsupported ? 'Unsupported file' : 'Couldn’t open the file';
  const message = isUnsupported ? `${error.message} Nothing was changed.` : getErrorMessage(error);
  const action = isRestore
    ? { label: 'Choose another backup', onPress: () => navigation.goBack() }
    : { label: 'Choose another file', onPress: pickImportFile };
  useAnnouncement(`${title}. ${message}`);

  return <EmptyState icon="exclamation-circle" color="error" title={title} message={message} action={action} />;
}
