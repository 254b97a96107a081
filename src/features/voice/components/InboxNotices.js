import { Banner } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { describeInboxNotice } from 'domain/companion/inboxNotices';
import { selectData, selectNow } from 'store/selectors';

/** Tells of each dose from Siri or the watch that crossed a limit or could not be saved. */
export function InboxNotices() {
  const notices = useAppStore((state) => state.inboxNotices);
  return notices.map((notice) => <InboxNotice key={notice.fileName} notice={notice} />);
}

function InboxNotice({ notice }) {
  const data = useAppStore(selectData);
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const requestInboxDrain = useAppStore((state) => state.requestInboxDrain);
  const dismissInboxNotice = useAppStore((state) => state.dismissInboxNotice);
  const content = describeInboxNotice(notice, { data, now, locale });

  if (notice.type === 'saveFailed') {
    // Dismissing it would discard the dose.
    return <Banner {...content} action={{ label: 'Try again', onPress: requestInboxDrain }} />;
  }
  return content && <Banner {...content} onDismiss={() => dismissInboxNotice(notice.fileName)} />;
}
