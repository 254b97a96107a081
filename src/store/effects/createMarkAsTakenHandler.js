import { createDoseRequest } from 'domain/reminders/doseRequest';
import { getAlreadyLoggedText, getDoseLoggedText, getDoseNotLoggedText } from 'domain/reminders/notificationText';
import { MINUTE_MS } from 'utils/time';

/** The system can report one press twice. A duplicate within this time of its dose is such a report. */
const REDELIVERY_WINDOW_MS = MINUTE_MS;

/** Creates the handler of "Mark as taken". It can run without a screen, so it reports its result in a notification. */
export function createMarkAsTakenHandler({ services, log, getState, waitUntilIdle }) {
  const { device, notificationScheduler: scheduler } = services;

  /** Logs request, and resolves with the text that reports the result, or null if the user has already seen it. */
  async function logAndDescribeDose(request, { action, pressTime }) {
    const { locale } = device.settingsStore.getState();
    let result;
    try {
      result = await getState().logDose(request);
    } catch (error) {
      log.warn('A dose from a notification was not logged');
      return getDoseNotLoggedText(error, pressTime, locale);
    }
    const { dose, violations, isDuplicate } = result;
    if (!isDuplicate) {
      return getDoseLoggedText(getState().data, { reminderId: action.reminderId, dose, violations }, locale);
    }
    const isRedelivery = dose !== null && Math.abs(pressTime - Date.parse(dose.loggedAt)) < REDELIVERY_WINDOW_MS;
    return isRedelivery ? null : getAlreadyLoggedText(dose, pressTime, locale);
  }

  return async (press) => {
    // The limit check must count the doses from Siri and the watch.
    await getState().drainInbox();
    const request = createDoseRequest(getState().data, press, device.getSystemUtcOffsetMinutes(press.pressTime));
    const text = await logAndDescribeDose(request, press);
    if (text) {
      await scheduler
        .displayNotification({ id: `dose:${request.id}`, ...text })
        .catch(() => log.warn('The result of a notification action could not be shown'));
    }
    // Android can end the process as soon as this handler resolves.
    await waitUntilIdle();
  };
}
