import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore, useLocale } from 'contexts/AppContext';
import { parseCommand } from 'domain/voice/parseCommand';
import { useDoseActions } from 'features/doses/useDoseActions';
import { useCommandRunner } from 'features/voice/useCommandRunner';
import { useSubmit } from 'hooks/useSubmit';
import { selectActiveMedications } from 'store/selectors';

/** The state of the command field. A log command saves first and then warns, as it does with Siri. */
export function useCommandField() {
  const medications = useAppStore(selectActiveMedications);
  const locale = useLocale();
  const { logDoseWithUndo } = useDoseActions();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  const { submit: saveDose } = useSubmit((dose) => logDoseWithUndo({ ...dose, source: 'voice' }));
  const runner = useCommandRunner((dose, commandSheet) => {
    commandSheet.close();
    saveDose(dose);
  });

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitText() {
    const command = parseCommand(text, medications, locale);
    const response = runner.getResponse(command);
    if (response.type === 'error') {
      setError(response.text);
      return;
    }
    Keyboard.dismiss();
    changeText('');
    runner.runCommand(command);
  }

  return { text, error, changeText, submitText, runner };
}
