export const MEDICATION_FORM_SCREENS = {};
