import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

const PLAYERS_BY_TYPE = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics() {
  return {
    /** type is 'selection', 'success' or 'warning'. A phone without haptics plays nothing. */
    playFeedback(type) {
      PLAYERS_BY_TYPE[type]().catch(noop);
    },
  };
}
