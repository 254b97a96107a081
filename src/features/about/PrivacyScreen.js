import { HeroCard } from 'components/HeroCard';
import { Column, IconTile, ListCard, Row, Section, StackScreen, Text } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { styles } from 'features/about/PrivacyScreen.style';
import { PRIVACY_SECTIONS } from 'features/about/privacySections';

export function PrivacyScreen() {
  return (
    <StackScreen title="Privacy">
      <HeroCard icon="lock" title="Yours alone" message="No account, server, ads, analytics or tracking." />
      {PRIVACY_SECTIONS.map(({ title, topics }) => (
        <Section key={title} title={title}>
          <ListCard>
            {topics.map((topic) => (
              <PrivacyTopic key={topic.title} {...topic} />
            ))}
          </ListCard>
        </Section>
      ))}
    </StackScreen>
  );
}

function PrivacyTopic({ icon, title, text }) {
  const { isStacked } = useTheme();
  return (
    <Row align="flex-start" style={styles.topic}>
      {!isStacked && <IconTile icon={icon} />}
      <Column isFlexible gap="xs">
        <Text role="heading" aria-level={3} weight="semibold">
          {title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
