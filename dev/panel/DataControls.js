import { MANIFEST_KEY } from 'store/persistence/manifest';
import { generateHistory } from 'test/generateHistory';

import { createDemoCollections } from '../demoData';
import { ControlGroup } from './ControlGroup';

export function DataControls({ onRestart, onDone }) {
  const loadHistory = (yearCount) => onRestart({ collections: generateHistory({ yearCount, now: Date.now() }) });
  const actions = [
    { label: 'Saved data', onPress: () => onRestart() },
    { label: 'Fresh install', onPress: () => onRestart({ storageEntries: [] }) },
    { label: 'Demo', onPress: () => onRestart({ collections: createDemoCollections(Date.now()) }) },
    { label: '5,000 doses', onPress: () => loadHistory(1) },
    { label: '50,000 doses', onPress: () => loadHistory(10) },
    { label: 'Unreadable storage', onPress: () => onRestart({ storageEntries: [[MANIFEST_KEY, 'damaged']] }) },
  ];
  return <ControlGroup title="Restart with (all but the first are in memory)" actions={actions} onDone={onDone} />;
}
