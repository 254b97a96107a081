import difference from 'lodash/difference';

import { ChipGroup, Section } from 'components/ui';
import { getPluralUnit, UNIT_GROUPS } from 'domain/units';

/** All units in groups, with likelyUnits first. Render it inside SheetContent. */
export function UnitPicker({ unit, likelyUnits, color, onChange }) {
  const otherGroups = UNIT_GROUPS.map((group) => ({ ...group, units: difference(group.units, likelyUnits) }));
  const groups = [{ title: 'Likely', units: likelyUnits }, ...otherGroups].filter(({ units }) => units.length > 0);

  return groups.map(({ title, units }) => (
    <Section key={title} title={title}>
      <ChipGroup
        layout="wrap"
        label={title}
        color={color}
        options={units.map((value) => ({ value, label: getPluralUnit(value) }))}
        value={unit}
        onChange={onChange}
      />
    </Section>
  ));
}
