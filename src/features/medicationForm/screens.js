import { DrugSearchScreen } from 'features/drugSearch/DrugSearchScreen';
import { MedicationFormScreen } from 'features/medicationForm/MedicationFormScreen';

export const MEDICATION_FORM_SCREENS = { DrugSearch: DrugSearchScreen, MedicationForm: MedicationFormScreen };
