import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePickerSheet } from '@/components/pickers/DateTimePickerSheet';
import { OptionPickerSheet } from '@/components/pickers/OptionPickerSheet';
import '@/i18n';
import { ServicesContext } from '@/services';
import { deviceDateTimePicker } from '@/services/adapters/dateTimePicker';
import { deviceOptionPicker } from '@/services/adapters/optionPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@react-native-picker/picker', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockPicker({ ref, ...props }) {
    'use no memo';
    useImperativeHandle(ref, () => ({ focus: MockPicker.focus }));
    return createElement('NativePicker', props);
  }
  MockPicker.Item = 'NativePickerItem';
  MockPicker.focus = jest.fn();
  return { Picker: MockPicker };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const services = { optionPicker: deviceOptionPicker, dateTimePicker: deviceDateTimePicker };
const sheetProps = { isOpen: true, title: 'Choice', onSelect: jest.fn(), onClose: jest.fn() };
const options = [
  { value: 10, label: '10 km' },
  { value: 25, label: '25 km' },
];
const isAndroid = Platform.OS === 'android';

function renderSheet(sheet) {
  return render(sheet, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Android's dialogs confirm by themselves. */
async function confirmChoice() {
  if (!isAndroid) {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

function getDatePickerProps() {
  return isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByLabelText('Choice').props;
}

beforeEach(() => jest.clearAllMocks());

describe('option picker', () => {
  it('reports the chosen value with its original type', async () => {
    await renderSheet(<OptionPickerSheet {...sheetProps} options={options} value={10} />);

    await fireEvent(screen.getByLabelText('Choice'), 'valueChange', '25', 1);
    await confirmChoice();

    expect(sheetProps.onSelect.mock.calls).toEqual([[25]]);
  });

  it('opens a dialog on Android only', async () => {
    await renderSheet(<OptionPickerSheet {...sheetProps} options={options} value={10} />);

    expect(Picker.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('closes without a choice when dismissed', async () => {
    await renderSheet(<OptionPickerSheet {...sheetProps} options={options} value={10} />);

    await (isAndroid
      ? fireEvent(screen.getByLabelText('Choice'), 'blur')
      : userEvent.press(screen.getByRole('button', { name: 'Close' })));

    expect(sheetProps.onClose).toHaveBeenCalledTimes(1);
    expect(sheetProps.onSelect).not.toHaveBeenCalled();
  });

  it('leaves the first option selectable when there is no value', async () => {
    await renderSheet(<OptionPickerSheet {...sheetProps} options={options} value={null} />);

    expect(screen.getByLabelText('Choice')).toHaveProp('selectedValue', isAndroid ? '' : '10');
  });
});

describe('date and time picker', () => {
  it.each([
    ['date', '1977-01-27', new Date(1977, 0, 28, 23, 59), '1977-01-28'],
    ['time', '20:00', new Date(2001, 0, 10, 2, 30), '02:30'],
  ])('reports the wall-clock %s', async (mode, value, chosenDate, expected) => {
    await renderSheet(<DateTimePickerSheet {...sheetProps} mode={mode} value={value} />);

    await act(() => getDatePickerProps().onValueChange({}, chosenDate));
    await confirmChoice();

    expect(sheetProps.onSelect.mock.calls).toEqual([[expected]]);
  });

  it('starts within the limits when there is no value', async () => {
    await renderSheet(
      <DateTimePickerSheet {...sheetProps} mode="date" value={null} maxDate="1999-12-31" />,
    );

    expect(getDatePickerProps()).toMatchObject({
      value: new Date(1999, 11, 31),
      maximumDate: new Date(1999, 11, 31, 23, 59, 59, 999),
    });
  });

  it('does not open Android’s dialog again on a re-render', async () => {
    await renderSheet(<DateTimePickerSheet {...sheetProps} mode="time" value="20:00" />);

    await screen.rerender(
      <DateTimePickerSheet {...sheetProps} onClose={() => {}} mode="time" value="20:00" />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});
