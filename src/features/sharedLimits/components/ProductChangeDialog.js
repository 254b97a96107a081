import { Banner, ConfirmDialog } from 'components/ui';
import { getDisplayName } from 'domain/records';
import { formatList } from 'utils/text';

const NEW_PRODUCT_MESSAGE =
  'The old one is archived, and its doses still count as they did. Your limits and reminders carry over.';
const STOCK_MESSAGE = 'Stock starts afresh: count it under Adjust stock.';

/**
 * Asks what a new strength or amount per unit means for past doses.
 * modal.value is { medications, endsStockTracking, saveCorrection, saveNewProduct }.
 */
export function ProductChangeDialog({ modal }) {
  const { medications = [], endsStockTracking, saveCorrection, saveNewProduct } = modal.value ?? {};
  return (
    <ConfirmDialog
      modal={modal}
      title="A new product, or a correction?"
      message={`This decides how your past doses of ${formatList(medications.map(getDisplayName))} are counted.`}
      actions={[
        { label: 'It’s a new product', onPress: saveNewProduct },
        { label: 'It corrects a mistake', variant: 'outlined', onPress: saveCorrection },
      ]}
    >
      <Banner
        tone="neutral"
        icon="exchange-alt"
        title="New product"
        message={endsStockTracking ? `${NEW_PRODUCT_MESSAGE} ${STOCK_MESSAGE}` : NEW_PRODUCT_MESSAGE}
      />
      <Banner tone="neutral" icon="pen" title="Correction" message="Past doses are recounted with the new amount." />
    </ConfirmDialog>
  );
}
