import { useEffect } from 'react';

/** Adds 1 to the state of setCount while the calling component is mounted. */
export function useMountCounter(setCount) {
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
}
