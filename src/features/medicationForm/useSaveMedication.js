import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppContext } from 'contexts/AppContext';
import { isMemberWithDoses } from 'domain/limitGroups/members';
import { listSharedLimitOffers } from 'domain/limitGroups/offers';
import { isProductChanged, toChanges } from 'features/medicationForm/medicationFormValues';
import { useModal } from 'hooks/useModal';

/** Saves the medication form. offers is null until the save is committed, and then lists the shared limits to offer. */
export function useSaveMedication(storedMedication) {
  const { store } = useContext(AppContext);
  const productChangeDialog = useModal();
  const [offers, setOffers] = useState(null);
  const { id: medicationId, clinicalName: storedName, stock: storedStock } = storedMedication ?? {};

  function finishSave({ medication }) {
    const { data, now } = store.getState();
    setOffers(medication.clinicalName === storedName ? [] : listSharedLimitOffers(data, medication, now));
  }

  async function saveMedication(fields) {
    const { data, addMedication, updateMedication, replaceProduct } = store.getState();
    Keyboard.dismiss();
    if (!storedMedication) {
      finishSave(await addMedication(fields));
      return;
    }
    const changes = toChanges(fields, storedMedication);
    const saveCorrection = () => updateMedication(medicationId, changes).then(finishSave);
    const saveNewProduct = () => replaceProduct(medicationId, changes).then(finishSave);
    if (isProductChanged(fields, storedMedication) && isMemberWithDoses(data, medicationId)) {
      const endsStockTracking = storedStock !== null && !('stock' in changes);
      productChangeDialog.open({ medications: [storedMedication], endsStockTracking, saveCorrection, saveNewProduct });
    } else {
      await saveCorrection();
    }
  }

  return { saveMedication, productChangeDialog, offers };
}
