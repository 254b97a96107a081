import { StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { AssistantSection } from 'features/voice/components/AssistantSection';
import { CommandSection } from 'features/voice/components/CommandSection';
import { CommandSheet } from 'features/voice/components/CommandSheet';
import { WatchSection } from 'features/voice/components/WatchSection';
import { useCommandField } from 'features/voice/useCommandField';
import { selectActiveMedications } from 'store/selectors';

export function VoiceAndWatchScreen() {
  const [exampleMedication] = useAppStore(selectActiveMedications);
  const field = useCommandField();

  return (
    <>
      <StackScreen title="Voice and watch">
        <CommandSection field={field} exampleMedication={exampleMedication} />
        <AssistantSection exampleMedication={exampleMedication} />
        <WatchSection />
      </StackScreen>
      <CommandSheet runner={field.runner} />
    </>
  );
}
