import { Column, ListCard, OptionMark, StackScreen, Text, Touchable } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { styles } from 'features/settings/FontScreen.style';
import { useUpdatePreferences } from 'hooks/useUpdatePreferences';
import { FONTS } from 'styles/fonts';

export function FontScreen() {
  const selectedFont = useTheme().font;
  const updatePreferences = useUpdatePreferences();

  return (
    <StackScreen title="Font">
      <ListCard role="radiogroup" aria-label="Font">
        {FONTS.map((font) => (
          <Touchable
            key={font.id}
            role="radio"
            aria-label={font.name}
            aria-checked={font === selectedFont}
            style={styles.option}
            onPress={() => updatePreferences({ fontFamily: font.id })}
          >
            <Column isFlexible gap="xs">
              <Text font={font} weight="semibold">
                {font.name}
              </Text>
              <Text font={font} variant="secondary" color="onSurfaceVariant">
                Last dose 4h 10m ago
              </Text>
            </Column>
            <OptionMark isSelected={font === selectedFont} />
          </Touchable>
        ))}
      </ListCard>
      <Text variant="secondary" color="onSurfaceVariant" style={styles.footnote}>
        Text size follows your phone’s display settings.
      </Text>
    </StackScreen>
  );
}
