import { LoadingState, StackScreen } from 'components/ui';
import { TipMessage } from 'features/tips/components/TipMessage';
import { TipPicker } from 'features/tips/components/TipPicker';
import { useTipProducts } from 'features/tips/useTipProducts';
import { useTipPurchase } from 'features/tips/useTipPurchase';

export function TipJarScreen({ navigation }) {
  const { status, products, reloadProducts } = useTipProducts();
  const { outcome, isPurchasing, purchaseTip } = useTipPurchase();
  const doneAction = { label: 'Done', onPress: () => navigation.goBack() };

  if (status === 'loading') {
    return (
      <StackScreen title="Tip jar">
        <LoadingState message="Loading tips…" />
      </StackScreen>
    );
  }
  if (status === 'failed') {
    return <TipMessage type="loadFailed" action={{ label: 'Try again', onPress: reloadProducts }} />;
  }
  if (status === 'unavailable') {
    return <TipMessage type="unavailable" action={doneAction} />;
  }
  if (outcome === 'purchased' || outcome === 'pending') {
    return <TipMessage type={outcome} action={doneAction} />;
  }
  return <TipPicker products={products} outcome={outcome} isPurchasing={isPurchasing} onPurchase={purchaseTip} />;
}
