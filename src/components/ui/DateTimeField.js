import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SelectField } from 'components/ui/SelectField';
import { useLocale, useServices } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';

/**
 * A SelectField that opens the platform's picker. mode is 'date', 'time' or 'datetime'.
 * time, maximumTime and the argument of onChange are epoch milliseconds.
 * Android ignores maximumTime for a time of day, so the caller validates the result.
 */
export function DateTimeField({ mode, time, maximumTime, onChange, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useLocale();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <SelectField
      icon={mode === 'time' ? 'clock' : 'calendar-alt'}
      isExpanded={isOpen}
      onPress={togglePicker}
      {...fieldProps}
    >
      {isOpen && (
        <DateTimePicker
          mode={mode}
          time={time}
          maximumTime={maximumTime}
          uses24HourClock={uses24HourClock}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectField>
  );
}
