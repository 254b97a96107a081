import { useAppStore } from 'contexts/AppContext';
import { useRunAction } from 'hooks/useRunAction';

/** Returns updatePreferences(changes), which shows a failed save in a toast. */
export function useUpdatePreferences() {
  const updatePreferences = useAppStore((state) => state.updatePreferences);
  const runAction = useRunAction();
  return (changes) => runAction(() => updatePreferences(changes));
}
