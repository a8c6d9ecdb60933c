import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '../time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/components/base/sheet', () => ({ Sheet: ({ children }) => children }));

const PICKED_INSTANT = new Date('2000-01-01T21:15Z');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function buildPicker() {
  return (
    <NativeTimePicker
      title="Morning"
      initialTime="07:30"
      uses24HourClock
      onConfirm={(time) => onConfirm(time)}
      onCancel={() => onCancel()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('Android dialog', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('opens at the initial time in UTC', () => {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ value: new Date('2000-01-01T07:30Z'), timeZoneName: 'UTC' }),
    );
  });

  it('does not reopen when its parent renders again', () => {
    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the picked time', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_INSTANT);

    expect(onConfirm.mock.calls).toEqual([['21:15']]);
  });

  it('cancels when it is dismissed', () => {
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('iOS spinner', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(buildPicker());
  });

  it('confirms the initial time when the spinner was not moved', () => {
    fireEvent.press(screen.getByText('Set time'));

    expect(onConfirm.mock.calls).toEqual([['07:30']]);
  });

  it('confirms the picked time only when the button is pressed', () => {
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_INSTANT));

    fireEvent.press(screen.getByText('Set time'));

    expect(onConfirm.mock.calls).toEqual([['21:15']]);
  });
});
