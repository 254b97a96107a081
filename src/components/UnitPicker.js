import { ChipGroup, Section } from 'components/ui';
import { getPluralUnit, listUnitGroups } from 'domain/units';

/** All units in groups, with likelyUnits first. Render it inside SheetContent. */
export function UnitPicker({ unit, likelyUnits, color, onChange }) {
  return listUnitGroups(likelyUnits).map(({ title, units }) => (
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
