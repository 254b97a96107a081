import { useState } from 'react';

import { HeroCard } from 'components/HeroCard';
import { Banner, Button, ErrorBanner, ListCard, OptionRow, Section, StackScreen } from 'components/ui';
import { TIP_PRODUCT_IDS } from 'domain/tips';
import { useAnnouncement } from 'hooks/useAnnouncement';

const ICONS_BY_PRODUCT_ID = {
  [TIP_PRODUCT_IDS.small]: 'seedling',
  [TIP_PRODUCT_IDS.medium]: 'mug-hot',
  [TIP_PRODUCT_IDS.large]: 'gift',
};
const CANCELLED_MESSAGE = 'Tip cancelled. You weren’t charged.';

/** The tip jar with its products. outcome is that of the last purchase: null, 'cancelled' or 'failed'. */
export function TipPicker({ products, outcome, isPurchasing, onPurchase }) {
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  useAnnouncement(outcome === 'cancelled' && CANCELLED_MESSAGE);

  const footer = (
    <>
      {outcome === 'cancelled' && <Banner tone="neutral" icon="info-circle" message={CANCELLED_MESSAGE} />}
      <ErrorBanner message={outcome === 'failed' ? 'The tip didn’t go through. Try again.' : null} />
      <Button
        icon="heart"
        label={`Tip ${selectedProduct.displayPrice}`}
        isLoading={isPurchasing}
        onPress={() => onPurchase(selectedProduct.id)}
      />
    </>
  );

  return (
    <StackScreen title="Tip jar" footer={footer}>
      <HeroCard
        icon="hand-holding-heart"
        title="Free for everyone"
        message="No ads and no paid features. If Sincedose helps you, a tip supports its upkeep."
      />
      <Section title="Choose a tip" footnote="A one-off App Store payment. It unlocks nothing.">
        <ListCard role="radiogroup" aria-label="Choose a tip">
          {products.map((product) => (
            <OptionRow
              key={product.id}
              icon={ICONS_BY_PRODUCT_ID[product.id]}
              title={product.displayName}
              value={product.displayPrice}
              isSelected={product.id === selectedProduct.id}
              disabled={isPurchasing}
              onPress={() => setSelectedProduct(product)}
            />
          ))}
        </ListCard>
      </Section>
    </StackScreen>
  );
}
