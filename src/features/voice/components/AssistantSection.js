import { Platform } from 'react-native';

import { Card, ListCard, ListRow, Section, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { listSiriPhrases } from 'features/voice/phrases';
import { selectPreferences } from 'store/selectors';

export function AssistantSection({ exampleMedication }) {
  return Platform.OS === 'ios' ? <SiriSection exampleMedication={exampleMedication} /> : <ShortcutsSection />;
}

function SiriSection({ exampleMedication }) {
  const { appLockEnabled } = useAppStore(selectPreferences);
  const footnote = appLockEnabled
    ? 'While app lock is on, Siri only logs doses. It suggests no names and answers no questions.'
    : 'Siri answers without opening Sincedose, once your phone is unlocked.';

  return (
    <Section title="With Siri" footnote={footnote}>
      <Card>
        {listSiriPhrases(appLockEnabled ? undefined : exampleMedication).map((phrase) => (
          <Text key={phrase}>{phrase}</Text>
        ))}
      </Card>
    </Section>
  );
}

function ShortcutsSection() {
  return (
    <Section title="Shortcuts" footnote="Sincedose opens with the answer. A dose is saved only when you tap Save.">
      <ListCard>
        <ListRow icon="hand-pointer" title="Home screen" subtitle="Touch and hold the Sincedose icon" />
        <ListRow
          icon="comment-dots"
          title="Voice assistant"
          subtitle="Add “in Sincedose” to a command. It needs US English, and not every assistant supports it."
        />
      </ListCard>
    </Section>
  );
}
