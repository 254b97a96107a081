import { Column, Text } from 'components/ui';
import { styles } from 'features/about/components/LicenseText.style';
import { reflowLicense } from 'features/about/licenses/reflowLicense';

export function LicenseText({ lines }) {
  return (
    <Column gap="md" style={styles.text}>
      {reflowLicense(lines).map(({ text, isHeading }, index) =>
        isHeading ? (
          <Text key={index} role="heading" aria-level={2} weight="semibold" style={index > 0 && styles.heading}>
            {text}
          </Text>
        ) : (
          <Text key={index} variant="secondary" color="onSurfaceVariant">
            {text}
          </Text>
        ),
      )}
    </Column>
  );
}
