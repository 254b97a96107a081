import { createInboxEntry } from 'domain/companion/inboxEntries';
import { getDisplayName } from 'domain/records';
import { selectActiveMedications } from 'store/selectors';

import { ControlGroup } from './ControlGroup';

const WATCH_STATES = ['connected', 'installed', 'notInstalled', 'notPaired', 'unsupported'];

/** Doses and links are for the first medication. */
export function CompanionControls({ services, store, onDone }) {
  const { companion, deepLinks, createId } = services;
  const [medication] = selectActiveMedications(store.getState());
  const name = medication ? getDisplayName(medication) : '';

  function sendDose({ id, defaultAmount, unit }) {
    const dose = { medicationId: id, amount: defaultAmount, unit };
    companion.addInboxEntry(createInboxEntry(dose, { id: createId(), time: Date.now(), source: 'watch' }));
  }

  const doseActions = [
    ...(medication ? [{ label: name, onPress: () => sendDose(medication) }] : []),
    { label: 'Deleted medication', onPress: () => sendDose({ id: createId(), defaultAmount: 1, unit: 'tablet' }) },
    { label: 'Malformed', onPress: () => companion.writeInboxFile(`${createId()}.json`, '{') },
  ];
  const stateActions = WATCH_STATES.map((state) => ({ label: state, onPress: () => companion.setWatchState(state) }));
  const linkActions = [
    ...['log', 'total', 'last'].map((type) => `${type}?medication=${encodeURIComponent(name)}`),
    'log',
    'list',
  ].map((path) => ({ label: path, onPress: () => deepLinks.openUrl(`sincedose://${path}`) }));

  return (
    <>
      <ControlGroup title="Send a watch dose" actions={doseActions} onDone={onDone} />
      <ControlGroup title="Watch state" actions={stateActions} onDone={onDone} />
      <ControlGroup title="Open a deep link" actions={linkActions} onDone={onDone} />
    </>
  );
}
