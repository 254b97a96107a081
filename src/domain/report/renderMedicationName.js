import { findNearestColor } from 'domain/appearance';
import { getDisplayName } from 'domain/records';
import { html } from 'utils/html';
import { memoizeByReference } from 'utils/memoize';

/** Renders the display name of medication after a dot in its colour. The dose list asks for it once a row. */
export const renderMedicationName = memoizeByReference((medication) => {
  const color = findNearestColor(medication.colorHex).light;
  return html`<span class="marker" style="color: ${color}"></span>${getDisplayName(medication)}`;
});
