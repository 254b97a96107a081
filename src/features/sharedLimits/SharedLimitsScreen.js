import partition from 'lodash/partition';

import { Banner, Button, EmptyState, Section, StackScreen, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { findGroupMember } from 'domain/limitGroups/members';
import { listSharedLimitOffers } from 'domain/limitGroups/offers';
import { findMedication } from 'domain/records';
import { SharedLimitCard } from 'features/sharedLimits/components/SharedLimitCard';
import { describeOffer, NAME_MATCH_CAVEAT } from 'features/sharedLimits/describeOffer';
import { selectData, selectNow } from 'store/selectors';

/** Lists every shared limit. With params.medicationId, that medication's offers and shared limits come first. */
export function SharedLimitsScreen({ navigation, route }) {
  const { medicationId } = route.params ?? {};
  const data = useAppStore(selectData);
  const now = useAppStore(selectNow);
  const medication = findMedication(data, medicationId);
  const offers = medication ? listSharedLimitOffers(data, medication, now).map(describeOffer) : [];
  const [ownGroups, otherGroups] = partition(
    data.limitGroups,
    (group) => !medication || findGroupMember(group, medicationId),
  );

  const openForm = (params) => navigation.navigate('SharedLimitForm', params);
  const addGroup = () => openForm({ medicationIds: medication ? [medicationId] : [] });
  const renderGroup = (group) => (
    <SharedLimitCard key={group.id} group={group} onEdit={() => openForm({ groupId: group.id })} />
  );

  return (
    <StackScreen title="Shared limits" footer={<Button icon="plus" label="Add shared limit" onPress={addGroup} />}>
      {offers.map(({ message, actionLabel, formParams }) => (
        <Banner
          key={message}
          icon="link"
          title="Not counted together yet"
          message={message}
          action={{ label: actionLabel, onPress: () => openForm(formParams) }}
        />
      ))}
      {data.limitGroups.length === 0 && (
        <EmptyState
          icon="link"
          title="No shared limits yet"
          message="Count medications together when they share an ingredient, or when you space them apart."
        />
      )}
      {ownGroups.map(renderGroup)}
      {otherGroups.length > 0 && <Section title="For other medications">{otherGroups.map(renderGroup)}</Section>}
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        {NAME_MATCH_CAVEAT}
      </Text>
    </StackScreen>
  );
}
