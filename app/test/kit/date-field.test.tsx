import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../src/components';

/** iOS shows one calendar in the page; Android asks in a dialog for each part. */
function pick(...answers) {
  fireEvent.press(screen.getByRole('button', { name: /^When, / }));
  if (Platform.OS === 'ios') {
    return fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, answers.at(-1));
  }
  for (const answer of answers)
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, answer);
}

test('a day is the one on the device’s calendar, however late it is', () => {
  const onChange = jest.fn();
  render(<DateField label="When" value="2030-03-01" onChange={onChange} />);
  expect(screen.getByText('1 Mar 2030')).toBeVisible();
  pick(new Date(2030, 2, 9, 23, 59));
  expect(onChange.mock.calls).toEqual([['2030-03-09']]);
});

test('with a time, the result is one moment', () => {
  const onChange = jest.fn();
  const moment = new Date(2030, 2, 9, 18, 30);
  render(<DateField label="When" withTime value="2030-03-01T10:00:00Z" onChange={onChange} />);
  pick(new Date(2030, 2, 9), moment);
  expect(onChange.mock.calls).toEqual([[moment.toISOString()]]);
});
