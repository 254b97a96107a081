import { Icon, ListRow } from 'components/ui';
import { useServices } from 'contexts/AppContext';
import { useToast } from 'contexts/ToastContext';

export function SourceRow() {
  const { appInfo, device } = useServices();
  const showToast = useToast();
  const { sourceUrl } = appInfo;

  if (!sourceUrl) {
    return (
      <ListRow
        icon="code"
        title="Source code"
        subtitle="Open under GPL-3.0. Ask whoever supplied this build for a copy."
      />
    );
  }

  function showOpenError() {
    showToast({ tone: 'error', title: 'Couldn’t open a browser', message: `The source code is at ${sourceUrl}` });
  }

  return (
    <ListRow
      role="link"
      icon="code"
      title="Source code"
      subtitle={sourceUrl.replace(/^https:\/\//, '')}
      trailing={<Icon name="external-link-alt" size={12} color="onSurfaceVariant" />}
      onPress={() => device.openUrl(sourceUrl).catch(showOpenError)}
    />
  );
}
