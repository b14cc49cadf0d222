import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { runInTimeZone } from '../../../../test/timeZone';
import { DeviceTimePicker } from '../TimePicker';

const mockOpenDialog = jest.fn();

// Only the native modules are replaced, so the library's own code handles the dialog's result.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: unknown) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

runInTimeZone('America/New_York');

async function openDialog(result: object) {
  mockOpenDialog.mockResolvedValue(result);
  const onChange = jest.fn();
  render(
    <DeviceTimePicker
      label="Reminder time"
      value="19:00"
      onChange={onChange}
      colorScheme="dark"
      accentColor="#4DA3FF"
    >
      <Text>7:00 PM</Text>
    </DeviceTimePicker>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button')));
  return onChange;
}

it('opens the clock dialog at the local time', async () => {
  await openDialog({ action: 'dismissedAction' });
  expect(new Date(mockOpenDialog.mock.lastCall[0].value).getHours()).toBe(19);
});

it('reports the chosen local time', async () => {
  const timestamp = new Date('2020-01-15T07:05').getTime();
  expect(await openDialog({ action: 'timeSetAction', timestamp })).toHaveBeenCalledWith('07:05');
});

it('reports nothing when the dialog is dismissed', async () => {
  expect(await openDialog({ action: 'dismissedAction' })).not.toHaveBeenCalled();
});
