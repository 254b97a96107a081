import { Icon, Row, Text } from 'components/ui';
import { MIXED_UNITS_TEXT } from 'domain/limits/statusText';

export function MixedUnitsNote() {
  return (
    <Row gap="sm">
      <Icon name="info-circle" size={14} color="onWarningContainer" />
      <Text variant="secondary" color="onWarningContainer">
        {MIXED_UNITS_TEXT}
      </Text>
    </Row>
  );
}
