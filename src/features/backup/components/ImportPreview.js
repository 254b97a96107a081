import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';

import { Banner, Button, EmptyState, ErrorBanner, ListCard, LoadingState, OptionRow, StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { hasRecords } from 'domain/backup/collections';
import { countEvents } from 'domain/eventSeries';
import { ImportChanges, ImportNotices } from 'features/backup/components/ImportDetails';
import { ImportFileCard } from 'features/backup/components/ImportFileCard';
import { describeWarnings } from 'features/backup/importText';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useSubmit } from 'hooks/useSubmit';
import { selectData } from 'store/selectors';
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

/** A restore goes back in time. An import keeps the local records, and a recovery keeps the readable ones. */
function getDefaultMode({ source, localData, salvage }) {
  const isRestore = Boolean(source.backupId) && !salvage;
  return isRestore || !hasRecords(localData) ? 'replace' : 'merge';
}

/** title is "Import" or "Restore". preparedImport is a result of the action prepareImport. */
export function ImportPreview({ title, preparedImport }) {
  const { file, localData, previews } = preparedImport;
  const commitImport = useAppStore((state) => state.commitImport);
  const [mode, setMode] = useState(getDefaultMode(preparedImport));
  const [isCommitted, setIsCommitted] = useState(false);
  const { submit, isSubmitting, errorMessage } = useSubmit(async () => {
    await commitImport(preparedImport, mode);
    setIsCommitted(true);
  });
  // Leaving would hide a failure of the commit.
  usePreventRemove(isSubmitting, noop);

  if (isSubmitting || isCommitted) {
    return (
      <StackScreen title={title}>
        {isSubmitting ? <LoadingState message="Saving your data…" /> : <ImportResult title={`${title} complete`} />}
      </StackScreen>
    );
  }

  const preview = previews[mode];
  const { medications, doseEvents } = preview.changeCounts;
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button
        label={MODES[mode].buttonLabel}
        color={medications.removed + doseEvents.removed > 0 ? 'error' : 'primary'}
        disabled={!preview.hasChanges && !preparedImport.salvage}
        onPress={submit}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <ImportFileCard file={file} />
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
      {file.notices.length > 0 && <ImportNotices notices={file.notices} />}
    </StackScreen>
  );
}

function ImportResult({ title }) {
  const navigation = useNavigation();
  const { medications, doseEvents } = useAppStore(selectData);
  const message = `You have ${formatCount(medications.length, 'medication')} and ${formatCount(countEvents(doseEvents), 'dose')}.`;
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon="check"
      title={title}
      message={message}
      action={{ label: 'Done', onPress: () => navigation.popToTop() }}
    />
  );
}
