import { Icon, IconTile, ProgressRing } from 'components/ui';
import { useMedicationColor } from 'contexts/ThemeContext';
import { getSymbolIcon } from 'domain/appearance';

/** The symbol of medication in its colour: inside the wait ring, or on a tinted disc when waitProgress is null. */
export function MedicationAvatar({ medication, waitProgress = null, size = 52 }) {
  const color = useMedicationColor(medication);
  const icon = getSymbolIcon(medication.symbol);

  if (waitProgress === null) {
    return <IconTile isRound icon={icon} color={color} size={size} />;
  }
  return (
    <ProgressRing size={size} progress={waitProgress} color={color}>
      <Icon name={icon} size={Math.round(size * 0.4)} color={color} />
    </ProgressRing>
  );
}
