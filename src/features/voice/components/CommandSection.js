import { useRef } from 'react';

import {
  Button,
  Card,
  Column,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
  TextField,
  useScrollToView,
} from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { listExampleCommands } from 'features/voice/phrases';

/** The command field, and the examples that fill it. field is the result of useCommandField. */
export function CommandSection({ field, exampleMedication }) {
  const { isStacked } = useTheme();
  const scrollToView = useScrollToView();
  const containerRef = useRef(null);

  function fillField(text) {
    field.changeText(text);
    scrollToView(containerRef.current);
  }

  return (
    <>
      <Card>
        <Row>
          {!isStacked && <IconTile icon="microphone" size={48} />}
          <Column isFlexible>
            <Text role="heading" aria-level={2} variant="heading">
              Say it or type it
            </Text>
            <Text variant="secondary" color="onSurfaceVariant">
              To speak, tap your keyboard’s microphone.
            </Text>
          </Column>
        </Row>
        <TextField
          label="Command"
          placeholder="Log…"
          containerRef={containerRef}
          autoCorrect={false}
          enterKeyHint="go"
          value={field.text}
          error={field.error}
          onChangeText={field.changeText}
          onSubmitEditing={field.submitText}
        />
        <Button label="Run command" onPress={field.submitText} />
      </Card>
      <Section title="What you can say" footnote="Use a nickname, a clinical name, or one word of either.">
        <ListCard>
          {listExampleCommands(exampleMedication).map(({ icon, text, description }) => (
            <ListRow
              key={icon}
              icon={icon}
              title={text}
              subtitle={description}
              trailing={exampleMedication && <Icon name="level-up-alt" size={14} color="onSurfaceVariant" />}
              onPress={exampleMedication && (() => fillField(text))}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
