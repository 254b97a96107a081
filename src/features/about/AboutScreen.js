import { AppLogo } from 'components/AppLogo';
import { DisclaimerCard } from 'components/DisclaimerCard';
import { HeroCard } from 'components/HeroCard';
import { Card, ListCard, ListRow, Section, StackScreen, Text } from 'components/ui';
import { useServices } from 'contexts/AppContext';
import { SourceRow } from 'features/about/components/SourceRow';

/** The wording that NLM asks every user of its APIs to show. */
const NLM_ATTRIBUTION =
  'This product uses publicly available data from the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.';

export function AboutScreen({ navigation }) {
  const { version } = useServices().appInfo;

  return (
    <StackScreen title="About">
      <HeroCard graphic={<AppLogo size={64} />} title="Sincedose" message={`Version ${version}`} />
      <DisclaimerCard />
      <ListCard>
        <ListRow
          icon="lock"
          title="Privacy"
          subtitle="What stays on this phone"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="balance-scale"
          title="Licence"
          subtitle="GPL-3.0, with no warranty"
          onPress={() => navigation.navigate('License')}
        />
        <ListRow
          icon="font"
          title="Font and icon licences"
          subtitle="SIL Open Font License"
          onPress={() => navigation.navigate('FontLicenses')}
        />
        <SourceRow />
      </ListCard>
      <Section title="Drug names from RxNorm">
        <Card>
          <Text variant="secondary" color="onSurfaceVariant">
            {NLM_ATTRIBUTION}
          </Text>
        </Card>
      </Section>
    </StackScreen>
  );
}
