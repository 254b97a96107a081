import { ControlGroup } from './ControlGroup';

const PRODUCTS_MODE_LABELS = {
  products: 'Products',
  unavailable: 'Unavailable',
  failure: 'Failure',
  noResponse: 'No response',
};
const PURCHASE_MODE_LABELS = {
  purchased: 'Purchased',
  pending: 'Pending',
  cancelled: 'Cancelled',
  failure: 'Failure',
  noResponse: 'No response',
};

function listActions(labelsByMode, setMode) {
  return Object.entries(labelsByMode).map(([mode, label]) => ({ label, onPress: () => setMode(mode) }));
}

export function TipControls({ services, onDone }) {
  const productsActions = listActions(PRODUCTS_MODE_LABELS, services.tipStore.setProductsMode);
  const purchaseActions = listActions(PURCHASE_MODE_LABELS, services.tipStore.setPurchaseMode);
  return (
    <>
      <ControlGroup title="When the tip jar opens" actions={productsActions} onDone={onDone} />
      <ControlGroup title="When a tip is sent" actions={purchaseActions} onDone={onDone} />
    </>
  );
}
