import { zodResolver } from '@hookform/resolvers/zod';
import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAppStore, useLocale, useServices } from 'contexts/AppContext';
import { createReport } from 'domain/report/createReport';
import { createRangeSchema, createReportOptionsSchema } from 'domain/report/reportOptions';
import { createRange, listDatedDoses } from 'domain/statistics/datedDoses';
import { shareReport } from 'features/report/shareReport';
import { useSubmit } from 'hooks/useSubmit';
import { selectData, selectToday } from 'store/selectors';

export const DEFAULT_DAY_COUNT = 90;

/** Returns the number of doses in range by medication id. A medication without doses is absent. */
function countDosesByMedication(data, range, today) {
  return countBy(listDatedDoses(data, range, today), ({ dose }) => dose.medicationId);
}

/** Selects medicationId alone or, if it is null, every medication except the archived ones without a recent dose. */
function createInitialValues(data, medicationId, today) {
  const range = createRange(today, DEFAULT_DAY_COUNT);
  const doseCounts = countDosesByMedication(data, range, today);
  const currentIds = data.medications.filter(({ id, archived }) => !archived || id in doseCounts).map(({ id }) => id);
  return { ...range, medicationIds: medicationId ? [medicationId] : currentIds, includesNotes: false };
}

export function useReportForm(initialMedicationId) {
  const services = useServices();
  const locale = useLocale();
  const data = useAppStore(selectData);
  const today = useAppStore(selectToday);
  const logWarning = useAppStore((state) => state.logWarning);
  const [format, setFormat] = useState('pdf');
  const { control, handleSubmit, setValue, trigger } = useForm({
    defaultValues: createInitialValues(data, initialMedicationId, today),
    resolver: zodResolver(createReportOptionsSchema(today)),
  });
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const range = { firstDay, lastDay };
  const isRangeValid = createRangeSchema(today).safeParse(range).success;

  function setRange(nextRange) {
    setValue('firstDay', nextRange.firstDay);
    setValue('lastDay', nextRange.lastDay);
    trigger(['firstDay', 'lastDay']);
  }

  function createAndShareReport(options) {
    return shareReport(createReport(data, options, today), format, { services, locale, logWarning });
  }

  const submission = useSubmit(() => handleSubmit(createAndShareReport)());

  return {
    control,
    range,
    setRange,
    /** The number of doses in range by medication id, or null while range is invalid. */
    doseCounts: isRangeValid ? countDosesByMedication(data, range, today) : null,
    format,
    setFormat,
    ...submission,
  };
}
