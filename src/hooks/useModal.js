import { useState } from 'react';

/** iOS is still dismissing a modal just after it unmounts, and drops anything that is presented meanwhile. */
export const NATIVE_DISMISSAL_MS = 100;
const CLOSED_STATE = { phase: 'closed', value: null, onClosed: null };

/** Holds the state of one Sheet or ConfirmDialog. value is the argument of open, kept until the modal has closed. */
export function useModal() {
  const [state, setState] = useState(CLOSED_STATE);

  function startClosing(onClosed) {
    setState((current) => (current.phase === 'open' ? { ...current, phase: 'closing', onClosed } : current));
  }

  return {
    /** 'open', 'closing' or 'closed'. */
    phase: state.phase,
    value: state.value,
    open: (value = null) => setState({ phase: 'open', value, onClosed: null }),
    close: () => startClosing(null),
    /** Closes, then calls onClosed. Use it to open another modal or a system sheet, which cannot show over this one. */
    closeThen: startClosing,
    handleHidden() {
      setState(CLOSED_STATE);
      if (state.onClosed) {
        setTimeout(state.onClosed, NATIVE_DISMISSAL_MS);
      }
    },
  };
}
