import { useTheme } from 'contexts/ThemeContext';
import { formatPickerText, parsePickerText, PICKER_LABEL } from 'test/fakes/FakeDateTimePicker';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

export function BrowserDateTimePicker({ mode, time, isDark, onChange }) {
  const { font } = useTheme();
  return (
    <input
      aria-label={PICKER_LABEL}
      type={INPUT_TYPES[mode]}
      defaultValue={formatPickerText(mode, time)}
      style={{ ...font.weights.regular, fontSize: 16, padding: 14, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => target.value && onChange(parsePickerText(mode, target.value, time))}
    />
  );
}
