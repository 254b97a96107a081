import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { Button, ConfirmDialog, ErrorBanner, StackScreen } from 'components/ui';
import { useReloadBlocker } from 'contexts/ReloadContext';
import { useModal } from 'hooks/useModal';
import { useSubmit } from 'hooks/useSubmit';

/**
 * A StackScreen with a Save button, which calls the async onSubmit and shows its failure.
 * While isDirty, leaving asks first. Set isFinished after a save or a delete: the screen then calls onFinished, which
 * goes back by default, without asking.
 */
export function FormScreen({ isDirty, isFinished, onFinished, submitLabel = 'Save', onSubmit, children, ...props }) {
  const navigation = useNavigation();
  const discardDialog = useModal();
  const { submit, isSubmitting, errorMessage } = useSubmit(onSubmit);
  const leaveScreen = useEffectEvent(() => (onFinished ? onFinished() : navigation.goBack()));

  useReloadBlocker();
  usePreventRemove(isDirty && !isFinished, ({ data }) => discardDialog.open(data.action));
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={submitLabel} isLoading={isSubmitting} disabled={isFinished} onPress={() => submit()} />
    </>
  );

  return (
    <>
      <StackScreen footer={footer} {...props}>
        {children}
      </StackScreen>
      <ConfirmDialog
        modal={discardDialog}
        color="error"
        title="Discard changes?"
        message="What you entered hasn’t been saved."
        cancelLabel="Keep editing"
        actions={[{ label: 'Discard', onPress: () => navigation.dispatch(discardDialog.value) }]}
      />
    </>
  );
}
