import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { DateRow } from '../../app/src/features/plan/DateRow';
import { createI18n } from '../../app/src/i18n/createI18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MIN_DAY = Date.parse('2026-10-01') / DAY_MS;

/** Returns the properties that the platform's picker received. */
function openPicker(onChange) {
  render(
    <I18nextProvider i18n={createI18n()}>
      <DateRow title="Exam date" day={null} minDay={MIN_DAY} maxDay={MIN_DAY + 30} onChange={onChange} />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Exam date/ }));
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker is bounded by the local dates of minDay and maxDay', () => {
  const { minimumDate, maximumDate } = openPicker(jest.fn());
  expect([minimumDate.toDateString(), maximumDate.toDateString()]).toEqual([
    'Thu Oct 01 2026',
    'Sat Oct 31 2026',
  ]);
});

test.each([0, 23])('a date picked with hour %i is reported as its calendar day', (hour) => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(2026, 9, 25, hour));
  expect(onChange).toHaveBeenCalledWith(MIN_DAY + 24);
});
