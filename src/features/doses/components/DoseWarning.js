import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AdaptiveCell,
  AdaptiveRow,
  Banner,
  Button,
  ErrorBanner,
  LabeledValue,
  ListCard,
  SheetContent,
} from 'components/ui';
import { getUsageKey, getUsageLabel } from 'components/UsageMeter';
import { useLocale } from 'contexts/AppContext';
import { formatDoseDayAndTime } from 'domain/doseText';
import { listUsagesWithDose } from 'domain/limits/checkDose';
import { formatUsage } from 'domain/limits/statusText';
import { describeViolation } from 'domain/limits/violationText';
import { formatAmount } from 'domain/units';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { SPACING } from 'styles/theme';

/** The buttons appear where Save was. They are disabled for this long, so that a double tap answers nothing. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Asks "Log anyway" or "Cancel". form is the result of useDoseForm. */
export function DoseWarning({ header, form, color }) {
  const locale = useLocale();
  const [areButtonsEnabled, setAreButtonsEnabled] = useState(false);
  const { data, now, warning } = form;
  const { dose, violations } = warning;
  const descriptions = violations.map((violation) => describeViolation(violation, { data, now, locale }));

  useAnnouncement(descriptions.map(({ title }) => title).join('. '));
  useEffect(() => {
    const timer = setTimeout(() => setAreButtonsEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <AdaptiveRow gap="sm">
        <AdaptiveCell>
          <Button variant="outlined" label="Cancel" disabled={!areButtonsEnabled} onPress={form.cancelWarning} />
        </AdaptiveCell>
        <AdaptiveCell>
          <Button label="Log anyway" color={color} disabled={!areButtonsEnabled} onPress={form.submit} />
        </AdaptiveCell>
      </AdaptiveRow>
    </>
  );

  return (
    <SheetContent footer={footer}>
      {header}
      {violations.map((violation, index) => (
        <Banner key={getUsageKey(violation)} {...descriptions[index]} />
      ))}
      <ListCard>
        <LabeledValue
          label="This dose"
          value={`${formatAmount(dose.amount, dose.unit)} · ${formatDoseDayAndTime(dose, now, locale)}`}
          style={styles.row}
        />
        {listUsagesWithDose(data, dose, now).map((usage) => (
          <LabeledValue
            key={getUsageKey(usage)}
            label={`${getUsageLabel(usage)}, with it`}
            value={formatUsage(usage)}
            style={styles.row}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
