import dayjs from 'dayjs';
import { createElement } from 'react';

export const PICKER_LABEL = 'Date and time picker';

const TEMPLATES = { date: 'YYYY-MM-DD', time: 'HH:mm', datetime: 'YYYY-MM-DDTHH:mm' };

export function formatPickerText(mode, time) {
  return dayjs(time).format(TEMPLATES[mode]);
}

/** text is local, in the template of mode. A time of day keeps the date of previousTime. */
export function parsePickerText(mode, text, previousTime) {
  return dayjs(mode === 'time' ? `${formatPickerText('date', previousTime)}T${text}` : text).valueOf();
}

/** Renders a host element without importing React Native, so that tests in the node project can load the fakes. */
export function FakeDateTimePicker({ mode, time, onChange }) {
  return createElement('DateTimePicker', {
    accessibilityLabel: PICKER_LABEL,
    onPick: (text) => onChange(parsePickerText(mode, text, time)),
  });
}
