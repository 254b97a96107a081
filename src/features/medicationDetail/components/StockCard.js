import { StyleSheet } from 'react-native';

import { AdaptiveCell, AdaptiveRow, Button, Card, IconTile, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { estimateDaysLeft, isStockLow } from 'domain/stock';
import { formatAmount } from 'domain/units';
import { selectData, selectToday } from 'store/selectors';
import { SPACING } from 'styles/theme';
import { formatCount } from 'utils/text';

function describeDaysLeft(dayCount) {
  return dayCount === 0 ? 'Less than a day' : `About ${formatCount(dayCount, 'day')}`;
}

export function StockCard({ medication, onAdjust }) {
  const daysLeft = estimateDaysLeft(useAppStore(selectData), medication, useAppStore(selectToday));
  const { stock, unit } = medication;
  const isLow = isStockLow(medication);
  const details = [isLow && 'Low', daysLeft !== null && stock > 0 && describeDaysLeft(daysLeft)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <AdaptiveRow>
        <IconTile icon="prescription-bottle" color={isLow ? 'onWarningContainer' : 'primary'} />
        <AdaptiveCell>
          <Text weight="semibold">{stock === null ? 'Stock not tracked' : `${formatAmount(stock, unit)} left`}</Text>
          {details.length > 0 && (
            <Text variant="secondary" color={isLow ? 'onWarningContainer' : 'onSurfaceVariant'}>
              {details.join(' · ')}
            </Text>
          )}
        </AdaptiveCell>
        <Button variant="text" label="Adjust stock" onPress={onAdjust} />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
