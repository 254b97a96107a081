import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * Picks a time while it is mounted: an inline wheel on iOS, and dialogs on Android, which call onClose when done.
 * mode is 'date', 'time' or 'datetime'. All times are epoch milliseconds.
 */
export function NativeDateTimePicker({ time, maximumTime, onChange, ...props }) {
  const Picker = Platform.OS === 'android' ? AndroidDialogs : IosWheel;
  const dateProps = {
    value: new Date(time),
    maximumDate: maximumTime && new Date(maximumTime),
  };
  return <Picker dateProps={dateProps} onPick={(date) => onChange(date.getTime())} {...props} />;
}

function IosWheel({ mode, dateProps, isDark, onPick }) {
  return (
    <DateTimePicker
      {...dateProps}
      mode={mode}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, date) => onPick(date)}
    />
  );
}

/** Resolves with the picked date, or null if the dialog was dismissed. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

function AndroidDialogs({ mode, dateProps, uses24HourClock, onPick, onClose }) {
  // Android has no datetime mode, so the date dialog is followed by the time dialog.
  const runDialogs = useEffectEvent(async () => {
    const options = { ...dateProps, is24Hour: uses24HourClock };
    let date = await openAndroidDialog({ ...options, mode: mode === 'time' ? 'time' : 'date' });
    if (date && mode === 'datetime') {
      date = await openAndroidDialog({ ...options, mode: 'time', value: date });
    }
    if (date) {
      onPick(date);
    }
    onClose();
  });

  useEffect(() => {
    runDialogs();
  }, []);
  return null;
}
