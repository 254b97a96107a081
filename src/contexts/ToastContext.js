import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { ToastStack } from 'components/ui/ToastStack';
import { useDeviceSetting, useServices } from 'contexts/AppContext';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toasts, setToasts] = useState([]);
  const { device } = useServices();
  const isScreenReaderEnabled = useDeviceSetting('isScreenReaderEnabled');

  function showToast({ tone = 'success', title, message, action }) {
    const isPersistent = tone !== 'success' || isScreenReaderEnabled;
    const toast = { id: uniqueId(), tone, title, message, action, isPersistent };
    // A warning reports a crossed limit, so a later toast does not replace it.
    setToasts((current) => [toast, ...current.filter((item) => item.tone === 'warning')]);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    device.announceText([title, message].filter(Boolean).join('. '));
  }

  function dismissToast(toastId) {
    setToasts((current) => current.filter(({ id }) => id !== toastId));
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toasts.length > 0 && <ToastStack toasts={toasts} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

/**
 * Returns showToast({ title, message?, tone?, action?: { label, onPress } }).
 * A 'success' toast leaves after 5 seconds; a 'warning' or an 'error' stays. An open sheet or dialog covers toasts.
 */
export function useToast() {
  return useContext(ToastContext);
}
