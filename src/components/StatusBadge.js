import { Badge } from 'components/ui';
import { getBadge } from 'domain/limits/statusText';

export function StatusBadge({ status, now }) {
  return <Badge {...getBadge(status, { now })} spokenLabel={getBadge(status, { now, isSpoken: true }).label} />;
}
