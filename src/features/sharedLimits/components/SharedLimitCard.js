import { MedicationAvatar } from 'components/MedicationAvatar';
import { MixedUnitsNote } from 'components/MixedUnitsNote';
import { Button, Card, CardHeader, Column, Divider, LabeledValue, Row } from 'components/ui';
import { UsageMeter } from 'components/UsageMeter';
import { useAppStore } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { createGroupScope, listEntries } from 'domain/limits/scopes';
import { listScopeUsages } from 'domain/limits/usage';
import { formatAmount } from 'domain/units';
import { getNameWithArchiveState } from 'domain/records';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';
import { formatCount } from 'utils/text';

function describeMember({ medication, amountPerUnit }, group) {
  const isConverted = amountPerUnit !== null && group.unit !== null && medication.unit !== group.unit;
  return isConverted ? `${formatAmount(amountPerUnit, group.unit)} per ${medication.unit}` : medication.strength;
}

export function SharedLimitCard({ group, onEdit }) {
  const { isStacked } = useTheme();
  const data = useAppStore(selectDataWithPendingDoses);
  const now = useAppStore(selectNow);
  const scope = createGroupScope(data, group);
  const usages = listScopeUsages(scope, listEntries(data, scope, now), now, now);

  return (
    <Card>
      <CardHeader title={group.name}>
        <Button variant="text" icon="pen" label="Edit" aria-label={`Edit ${group.name}`} onPress={onEdit} />
      </CardHeader>
      {usages.map((usage) => (
        // The card's title names the group, so its meters do not.
        <UsageMeter key={usage.type} usage={{ ...usage, group: null }} />
      ))}
      {usages.some((usage) => usage.hasMixedUnits) && <MixedUnitsNote />}
      {group.minIntervalHours > 0 && (
        <LabeledValue label="Between different medications" value={formatCount(group.minIntervalHours, 'hour')} />
      )}
      <Divider />
      {scope.members.map((member) => (
        <Row key={member.medication.id}>
          {!isStacked && <MedicationAvatar medication={member.medication} size={32} />}
          <Column isFlexible>
            <LabeledValue label={getNameWithArchiveState(member.medication)} value={describeMember(member, group)} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
