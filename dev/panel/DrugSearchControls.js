import { ControlGroup } from './ControlGroup';

export function DrugSearchControls({ services, onDone }) {
  const { setMode } = services.drugSearch;
  const actions = [
    { label: 'Results', onPress: () => setMode('results') },
    { label: 'Empty', onPress: () => setMode('empty') },
    { label: 'Failure', onPress: () => setMode('failure') },
  ];
  return <ControlGroup title="Drug search" actions={actions} onDone={onDone} />;
}
