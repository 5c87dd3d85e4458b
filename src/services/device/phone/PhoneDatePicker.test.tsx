import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import type {DatePickerProps} from '../DatePicker';
import {PhoneDatePicker} from './PhoneDatePicker';

function buildPicker(overrides: Partial<DatePickerProps> = {}) {
  return (
    <PhoneDatePicker
      value="2026-03-29"
      locale="it"
      isDark={false}
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />
  );
}

function selectDate(date: Date): void {
  fireEvent(screen.root, 'change', {nativeEvent: {timestamp: date.getTime()}});
}

test('shows the value at noon in the device time zone', () => {
  render(buildPicker({value: '2026-03-29'}));

  expect(screen.root).toHaveProp('date', new Date('2026-03-29T12:00').getTime());
});

test.each(['00:00', '23:59'])('reports the local date of a selection at %s', time => {
  const onChange = jest.fn();
  render(buildPicker({onChange}));

  selectDate(new Date(`2026-12-31T${time}`));

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test('keeps its callbacks stable, so that a render does not reset the Android dialog', () => {
  render(buildPicker());
  const {onValueChange, onDismiss} = screen.UNSAFE_getByType(DateTimePicker).props;

  screen.rerender(buildPicker());

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({onValueChange, onDismiss});
});

test('calls the latest onChange', () => {
  const onChange = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({onChange}));

  selectDate(new Date('2026-06-30T12:00'));

  expect(onChange).toHaveBeenCalledTimes(1);
});
