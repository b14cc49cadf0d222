import { fireEvent, render, screen } from '@testing-library/react-native';

import { runInTimeZone } from '../../../../test/timeZone';
import { DeviceTimePicker } from '../TimePicker';

runInTimeZone('America/New_York');

function renderPicker() {
  const onChange = jest.fn();
  render(
    <DeviceTimePicker
      label="Reminder time"
      value="19:00"
      onChange={onChange}
      colorScheme="dark"
      accentColor="#4DA3FF"
    >
      {null}
    </DeviceTimePicker>,
  );
  return { onChange, nativePicker: screen.getByLabelText('Reminder time') };
}

it('shows the local time in the system’s compact control, in the app’s theme', () => {
  const { props } = renderPicker().nativePicker;
  expect(props).toMatchObject({ mode: 'time', displayIOS: 'compact', themeVariant: 'dark' });
  expect(new Date(props.date).getHours()).toBe(19);
});

it('reports the chosen local time', () => {
  const { onChange, nativePicker } = renderPicker();
  const timestamp = new Date('2020-01-15T07:05').getTime();
  fireEvent(nativePicker, 'change', { nativeEvent: { timestamp } });
  expect(onChange).toHaveBeenCalledWith('07:05');
});
