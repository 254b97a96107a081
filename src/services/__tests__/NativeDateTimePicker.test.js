import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from 'services/NativeDateTimePicker';
import { NOW } from 'test/builders';
import { DAY_MS, HOUR_MS } from 'utils/time';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeDateTimePicker mode="datetime" time={NOW} {...handlers} />);
  return handlers;
}

it('reports each change of the iOS wheel', () => {
  const { onChange } = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, new Date(NOW - HOUR_MS));

  expect(onChange).toHaveBeenCalledWith(NOW - HOUR_MS);
});

it('combines the date dialog and the time dialog on Android', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange }) =>
    onValueChange({}, new Date(value - (mode === 'date' ? DAY_MS : HOUR_MS))),
  );

  const { onChange, onClose } = renderPicker('android');
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(onChange.mock.calls).toEqual([[NOW - DAY_MS - HOUR_MS]]);
});

it('reports no change when the Android time dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ mode, value, onValueChange, onDismiss }) =>
    mode === 'date' ? onValueChange({}, value) : onDismiss(),
  );

  const { onChange, onClose } = renderPicker('android');
  await waitFor(() => expect(onClose).toHaveBeenCalled());

  expect(onChange).not.toHaveBeenCalled();
});
