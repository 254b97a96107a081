import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';

import { Button, Card, CardHeader, LabeledValue, Text } from 'components/ui';
import { getUsageKey, getUsageLabel } from 'components/UsageMeter';
import { useAppStore } from 'contexts/AppContext';
import { listLimitTypes } from 'domain/limits/evaluateScope';
import { listScopes } from 'domain/limits/scopes';
import { formatLimit } from 'domain/limits/statusText';
import { LIMIT_NAMES } from 'domain/limits/violationText';
import { formatAmount } from 'domain/units';
import { selectData } from 'store/selectors';

function listLimits(scope) {
  const { group, limits } = scope;
  return listLimitTypes(scope).map((type) => ({ type, group, limit: limits[type], unit: limits.unit }));
}

export function LimitsCard({ medication }) {
  const navigation = useNavigation();
  const data = useAppStore(selectData);
  const scopes = listScopes(data, medication);
  const limits = scopes.flatMap(listLimits);
  const canShareLimits = data.medications.length > 1 || scopes.length > 1;

  return (
    <Card>
      <CardHeader title="Your limits">
        {canShareLimits && (
          <Button
            variant="text"
            label="Shared limits"
            onPress={() => navigation.navigate('SharedLimits', { medicationId: medication.id })}
          />
        )}
      </CardHeader>
      <LabeledValue label="Usual dose" value={formatAmount(medication.defaultAmount, medication.unit)} />
      {limits.map((limit) => (
        <LabeledValue
          key={getUsageKey(limit)}
          label={getUsageLabel(limit, upperFirst(LIMIT_NAMES[limit.type]))}
          value={formatLimit(limit)}
        />
      ))}
      {limits.length === 0 && (
        <Text variant="secondary" color="onSurfaceVariant">
          Edit this medication to add the spacing and daily maximum from your label.
        </Text>
      )}
    </Card>
  );
}
