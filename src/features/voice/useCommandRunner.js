import { useContext } from 'react';

import { AppContext, useLocale } from 'contexts/AppContext';
import { resolveCommand } from 'domain/voice/resolveCommand';
import { useModal } from 'hooks/useModal';

/**
 * Runs commands inside the app. Pass the result to CommandSheet, which shows each answer and question.
 * onLog(dose, modal) is called when a log command needs no more input. It must close modal, which is that sheet's.
 */
export function useCommandRunner(onLog) {
  const { store } = useContext(AppContext);
  const locale = useLocale();
  const modal = useModal();

  function getResponse(command) {
    const { data, now } = store.getState();
    return resolveCommand(command, { data, now, locale });
  }

  function runCommand(command) {
    const response = getResponse(command);
    if (response.type === 'log') {
      onLog(response.dose, modal);
    } else {
      modal.open(command);
    }
  }

  return { modal, getResponse, runCommand };
}
