import { AppLogo } from 'components/AppLogo';
import { DisclaimerCard } from 'components/DisclaimerCard';
import { Button, Column, ErrorBanner, ListRow, Screen, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { createStyles } from 'features/welcome/WelcomeScreen.style';
import { useSubmit } from 'hooks/useSubmit';

export function WelcomeScreen() {
  const styles = useStyles(createStyles);
  const { submit, errorMessage } = useSubmit(useAppStore((state) => state.acceptDisclaimer));
  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label="Accept and continue" onPress={submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Column gap="sm" style={styles.hero}>
        <AppLogo />
        <Text role="heading" variant="title" color="onPrimaryContainer" style={styles.title}>
          Sincedose
        </Text>
        <Text variant="heading" weight="regular" color="onPrimaryContainer">
          Know what you took, and how long it’s been.
        </Text>
      </Column>
      {/* Before the features, so that a small screen shows what the button accepts. */}
      <DisclaimerCard />
      <Column style={styles.features}>
        <ListRow icon="hand-pointer" title="One-touch logging" subtitle="Hold Log to record your usual dose." />
        <ListRow
          icon="hourglass-half"
          title="Keep your own limits"
          subtitle="Spacing and daily totals, counted for you."
        />
        <ListRow icon="lock" title="Stays on this phone" subtitle="No account, no ads, no tracking." />
      </Column>
    </Screen>
  );
}
