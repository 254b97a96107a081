import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { MedicationChoices } from 'components/MedicationChoices';
import { Banner, Button, Divider, EmptyState, Sheet, SheetContent, Text } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { formatAmount, toSpokenText } from 'domain/units';
import { resolveCommand } from 'domain/voice/resolveCommand';
import { StatusHeader } from 'features/doses/components/SheetHeader';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';
import { RADII, SPACING } from 'styles/theme';

/** runner is the result of useCommandRunner. */
export function CommandSheet({ runner: { modal, runCommand } }) {
  return (
    <Sheet modal={modal} label="Answer">
      <CommandResponse command={modal.value} onRun={runCommand} onClose={modal.close} />
    </Sheet>
  );
}

/** Resolves command on each render, so that an answer that is left open stays current. */
function CommandResponse({ command, onRun, onClose }) {
  const data = useAppStore(selectDataWithPendingDoses);
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const { type, text, dose, medications } = resolveCommand(command, { data, now, locale });
  const doneButton = <Button label="Done" onPress={onClose} />;
  const cancelButton = <Button variant="outlined" label="Cancel" onPress={onClose} />;

  if (type === 'error') {
    return (
      <SheetContent footer={doneButton}>
        <EmptyState
          icon="question"
          color="onSurfaceVariant"
          title={command.type === 'log' ? 'Couldn’t log that' : 'Couldn’t answer that'}
          message={text}
        />
      </SheetContent>
    );
  }
  if (type === 'choose') {
    return (
      <SheetContent title={text} footer={cancelButton}>
        <MedicationChoices medications={medications} onSelect={({ id }) => onRun({ ...command, medicationId: id })} />
      </SheetContent>
    );
  }
  if (command.type === 'list') {
    return (
      <SheetContent title="Your medications" footer={doneButton}>
        {medications.map((medication) => (
          <Fragment key={medication.id}>
            <Divider />
            <StatusHeader medication={medication} data={data} now={now} />
          </Fragment>
        ))}
      </SheetContent>
    );
  }

  const [medication] = medications;
  const confirmButtons = dose && (
    <>
      <Button
        variant="outlined"
        label={`Log ${formatAmount(dose.amount, dose.unit)}`}
        onPress={() => onRun({ ...command, isConfirmed: true })}
      />
      {cancelButton}
    </>
  );
  return (
    <SheetContent key={medication.id} footer={confirmButtons ?? doneButton}>
      <StatusHeader medication={medication} data={data} now={now} />
      {dose ? <Banner title="Check the amount" message={text} /> : <ResponseText text={text} />}
    </SheetContent>
  );
}

function ResponseText({ text }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="group" aria-label={toSpokenText(text)} style={styles.panel}>
      <Text variant="heading" weight="regular">
        {text}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
  });
