import { useState } from 'react';

import { HeroCard } from 'components/HeroCard';
import { Button, ListCard, OptionRow, Section, StackScreen, Text } from 'components/ui';
import { TIP_PRODUCT_IDS } from 'domain/tips';
import { useAnnouncement } from 'hooks/useAnnouncement';

const ICONS_BY_PRODUCT_ID = {
  [TIP_PRODUCT_IDS.small]: 'seedling',
  [TIP_PRODUCT_IDS.medium]: 'mug-hot',
  [TIP_PRODUCT_IDS.large]: 'gift',
};
const OUTCOME_NOTES = {
  cancelled: { color: 'onSurfaceVariant', text: 'Tip cancelled. You weren’t charged.' },
  failed: { color: 'error', text: 'The tip didn’t go through. Try again.' },
};

/** The tip jar with its products. outcome is that of the last purchase: null, 'cancelled' or 'failed'. */
export function TipPicker({ products, outcome, isPurchasing, onPurchase }) {
  const [selectedProduct, setSelectedProduct] = useState(products[0]);
  const note = OUTCOME_NOTES[outcome];
  useAnnouncement(note?.text);

  const footer = (
    <>
      {note && (
        <Text variant="secondary" weight="semibold" color={note.color} align="center">
          {note.text}
        </Text>
      )}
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
