import { Note } from 'components/Note';
import { MIXED_UNITS_TEXT } from 'domain/limits/statusText';

export function MixedUnitsNote() {
  return <Note icon="info-circle" color="onWarningContainer" text={MIXED_UNITS_TEXT} />;
}
