import { useContext } from 'react';

import { AppContext, useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { useToast } from 'contexts/ToastContext';
import { formatDoseDayAndTime } from 'domain/doseText';
import { getViolationTitle, listViolationSentences } from 'domain/limits/violationText';
import { findMedication, getDisplayName } from 'domain/records';
import { formatAmount } from 'domain/units';
import { useRunAction } from 'hooks/useRunAction';

/** Returns the dose actions that report their result in a toast with Undo. */
export function useDoseActions() {
  const { services, store } = useContext(AppContext);
  const locale = useLocale();
  const { isStacked } = useTheme();
  const showToast = useToast();
  const runAction = useRunAction();

  function describeDose(dose) {
    const { data, now } = store.getState();
    return `${getDisplayName(findMedication(data, dose.medicationId))} · ${formatDoseDayAndTime(dose, now, locale)}`;
  }

  /** violations are the crossed limits that the user has not been told of yet. */
  function showLoggedToast({ dose, violations }) {
    const { data, now, deleteDose } = store.getState();
    const tone = violations.length > 0 ? 'warning' : 'success';
    // With large text, whole sentences would push "Logged" out of view.
    const warnings = isStacked
      ? violations.map((violation) => getViolationTitle(violation))
      : listViolationSentences(violations, { data, now, locale });

    services.haptics.playFeedback(tone);
    showToast({
      tone,
      title: `Logged ${formatAmount(dose.amount, dose.unit)}`,
      message: [describeDose(dose), ...warnings].join('\n'),
      action: { label: 'Undo', onPress: () => runAction(() => deleteDose(dose.id)) },
    });
  }

  /** Saves first, and then warns of any crossed limit. */
  function logDoseWithUndo(request) {
    return runAction(async () => showLoggedToast(await store.getState().logDose(request)), 'Dose not logged');
  }

  function logUsualDose(medication) {
    return logDoseWithUndo({ medicationId: medication.id, source: 'quicklog' });
  }

  /** Rejects if the deletion fails. */
  async function deleteDoseWithUndo(doseId) {
    const { deleteDose, restoreDose } = store.getState();
    const { dose } = await deleteDose(doseId);
    showToast({
      title: `Deleted ${formatAmount(dose.amount, dose.unit)}`,
      message: describeDose(dose),
      action: { label: 'Undo', onPress: () => runAction(() => restoreDose(dose)) },
    });
  }

  return { showLoggedToast, logDoseWithUndo, logUsualDose, deleteDoseWithUndo };
}
