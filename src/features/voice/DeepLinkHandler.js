import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStore, useLocale, useServices } from 'contexts/AppContext';
import { useOpenModalCount } from 'contexts/ModalCountContext';
import { parseDeepLink } from 'domain/voice/parseDeepLink';
import { LogSheet } from 'features/doses/LogSheet';
import { CommandSheet } from 'features/voice/components/CommandSheet';
import { useCommandRunner } from 'features/voice/useCommandRunner';
import { NATIVE_DISMISSAL_MS, useModal } from 'hooks/useModal';
import { selectActiveMedications } from 'store/selectors';

/** Shows the answer to a deep link over the current screen. Any app can send a link, so a link never saves a dose. */
export function DeepLinkHandler() {
  const { deepLinks } = useServices();
  const medications = useAppStore(selectActiveMedications);
  const locale = useLocale();
  const hasOpenModal = useOpenModalCount() > 0;
  const logSheet = useModal();
  const runner = useCommandRunner((dose, commandSheet) => {
    const openLogSheet = () => logSheet.open({ ...dose, source: 'voice' });
    if (commandSheet.phase === 'closed') {
      openLogSheet();
    } else {
      commandSheet.closeThen(openLogSheet);
    }
  });
  const pendingCommandRef = useRef(null);

  // Two modals cannot show at once, and the open one may hold input, so the command waits for it.
  const runPendingCommand = useEffectEvent(() => {
    const command = pendingCommandRef.current;
    if (command && !hasOpenModal) {
      pendingCommandRef.current = null;
      // The Log sheet is the confirmation of the amount.
      runner.runCommand({ ...command, isConfirmed: true });
    }
  });

  const handleUrl = useEffectEvent((url) => {
    const command = parseDeepLink(url, medications, locale);
    if (command) {
      pendingCommandRef.current = command;
      runner.modal.close();
      runPendingCommand();
    }
  });

  useEffect(() => deepLinks.subscribe((url) => handleUrl(url)), [deepLinks]);
  useEffect(() => {
    const timer = setTimeout(() => runPendingCommand(), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [hasOpenModal]);

  return (
    <>
      <CommandSheet runner={runner} />
      <LogSheet modal={logSheet} />
    </>
  );
}
