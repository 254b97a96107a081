import { useNavigation } from '@react-navigation/native';

import { ConfirmDialog, Text } from 'components/ui';
import { describeOffer, NAME_MATCH_CAVEAT } from 'features/sharedLimits/describeOffer';

/** Offers shared limits after a save. modal.value is the offers. onClosed is called before an accepted one opens. */
export function OfferDialog({ modal, onClosed }) {
  const navigation = useNavigation();
  const offers = (modal.value ?? []).map(describeOffer);

  function acceptOffer(offer) {
    modal.closeThen(() => {
      onClosed();
      navigation.navigate('SharedLimitForm', offer.formParams);
    });
  }

  return (
    <ConfirmDialog
      modal={{ ...modal, close: () => modal.closeThen(onClosed) }}
      icon="link"
      title="Saved. Count these together?"
      message={`${offers.map(({ message }) => message).join(' ')} Without a shared limit, each is checked on its own.`}
      actions={offers.map((offer) => ({ label: offer.actionLabel, onPress: () => acceptOffer(offer) }))}
      cancelLabel="Not now"
    >
      <Text variant="secondary" color="onSurfaceVariant">
        {NAME_MATCH_CAVEAT}
      </Text>
    </ConfirmDialog>
  );
}
