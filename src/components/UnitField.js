import { Keyboard } from 'react-native';

import { Button, SelectField, Sheet, SheetContent } from 'components/ui';
import { UnitPicker } from 'components/UnitPicker';
import { getPluralUnit } from 'domain/units';
import { useModal } from 'hooks/useModal';

/** A field that opens UnitPicker in a sheet. onChange is called only with a different unit. */
export function UnitField({ unit, likelyUnits, onChange }) {
  const sheet = useModal();

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  function pickUnit(pickedUnit) {
    sheet.close();
    if (pickedUnit !== unit) {
      onChange(pickedUnit);
    }
  }

  return (
    <>
      <SelectField label="Unit" valueText={getPluralUnit(unit)} onPress={openSheet} />
      <Sheet modal={sheet} label="Choose a unit">
        <SheetContent title="Choose a unit" footer={<Button variant="outlined" label="Cancel" onPress={sheet.close} />}>
          <UnitPicker unit={unit} likelyUnits={likelyUnits} onChange={pickUnit} />
        </SheetContent>
      </Sheet>
    </>
  );
}
