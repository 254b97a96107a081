import { useEffect, useState } from 'react';

import { useAppStore } from 'contexts/AppContext';

/** Validates source. Returns { progress, preparedImport, error }; the last two are null until it has finished. */
export function usePreparedImport(source) {
  const prepareImport = useAppStore((state) => state.prepareImport);
  const [progress, setProgress] = useState(0);
  const [preparedImport, setPreparedImport] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    prepareImport(source, setProgress).then(setPreparedImport, setError);
  }, [prepareImport, source]);

  return { progress, preparedImport, error };
}
