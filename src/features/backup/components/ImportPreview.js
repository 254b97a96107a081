import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';

import { Banner, Button, ErrorBanner, ListCard, LoadingState, OptionRow, StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { hasRecords } from 'domain/backup/collections';
import { ImportChanges, ImportNotices } from 'features/backup/components/ImportDetails';
import { ImportFileCard } from 'features/backup/components/ImportFileCard';
import { ImportResult } from 'features/backup/components/ImportResult';
import { describeWarnings } from 'features/backup/importText';
import { useSubmit } from 'hooks/useSubmit';
import { formatCount } from 'utils/text';

const MODES = {
  merge: {
    icon: 'code-branch',
    title: 'Merge',
    subtitle: 'Add to what’s on this phone',
    buttonLabel: 'Merge with my data',
  },
  replace: {
    icon: 'exchange-alt',
    title: 'Replace',
    subtitle: 'Keep only what’s in the file',
    buttonLabel: 'Replace my data',
  },
};

/** A restore replaces the local records. An import keeps them, and a recovery keeps the readable ones. */
function getDefaultMode({ source, localData, salvage }) {
  const isRestore = Boolean(source.backupId) && !salvage;
  return isRestore || !hasRecords(localData) ? 'replace' : 'merge';
}

/** The label names a removal, because with large text the warning can be out of view. */
function getButtonLabel({ title, buttonLabel }, removedDoseCount) {
  return removedDoseCount > 0 ? `${title} and remove ${formatCount(removedDoseCount, 'dose')}` : buttonLabel;
}

/** title is "Import" or "Restore". preparedImport is a result of the action prepareImport. */
export function ImportPreview({ title, preparedImport }) {
  const { source, file, localData, salvage, previews } = preparedImport;
  const commitImport = useAppStore((state) => state.commitImport);
  const [mode, setMode] = useState(getDefaultMode(preparedImport));
  const [isCommitted, setIsCommitted] = useState(false);
  const { submit, isSubmitting, errorMessage } = useSubmit(async () => {
    await commitImport(preparedImport, mode);
    setIsCommitted(true);
  });
  // Leaving would hide a failure of the commit.
  usePreventRemove(isSubmitting, noop);

  if (isSubmitting) {
    return (
      <StackScreen title={title}>
        <LoadingState message="Saving your data…" />
      </StackScreen>
    );
  }
  if (isCommitted) {
    return <ImportResult title={title} />;
  }

  const preview = previews[mode];
  const isFromOtherApp = file.notices.length > 0;
  const { medications, doseEvents } = preview.changeCounts;
  const footer = (
    <Button
      label={getButtonLabel(MODES[mode], doseEvents.removed)}
      color={medications.removed + doseEvents.removed > 0 ? 'error' : 'primary'}
      disabled={!preview.hasChanges && !salvage}
      onPress={submit}
    />
  );
  // The key resets the scroll position, so that an error is in view.
  return (
    <StackScreen key={errorMessage} title={title} footer={footer}>
      <ErrorBanner message={errorMessage} />
      <ImportFileCard title={source.backupId ? 'Backup on this phone' : `From ${file.sourceName}`} file={file} />
      {isFromOtherApp && (
        <Banner
          title="Check your limits and usual doses"
          message={`They may not all come over from ${file.sourceName}. The details are at the end of this page.`}
        />
      )}
      <ListCard role="radiogroup" aria-label="Merge or replace">
        {Object.entries(MODES).map(([value, option]) => (
          <OptionRow
            key={value}
            icon={option.icon}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={value === mode}
            onPress={() => setMode(value)}
          />
        ))}
      </ListCard>
      {describeWarnings(preview).map((warning) => (
        <Banner key={warning.title} {...warning} />
      ))}
      <ImportChanges preview={preview} localData={localData} />
      {isFromOtherApp && <ImportNotices notices={file.notices} />}
    </StackScreen>
  );
}
