import { useEffect, useState } from 'react';

import { useAppStore } from 'contexts/AppContext';

/** Refreshes state.backups. Returns { status, retryListing }, where status is 'loading', 'loaded' or 'failed'. */
export function useBackupListing() {
  const refreshBackups = useAppStore((state) => state.refreshBackups);
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status === 'loading') {
      refreshBackups().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }
  }, [status, refreshBackups]);

  return { status, retryListing: () => setStatus('loading') };
}
