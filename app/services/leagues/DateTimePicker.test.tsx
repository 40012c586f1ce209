import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogPicker, InlinePicker, type DateTimePickerProps } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date(2040, 2, 3, 19, 0);
const CHOSEN_VALUE = new Date(2040, 2, 3, 20, 30);

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => openDialog.mockClear());

function createProps(): DateTimePickerProps {
  return {
    mode: 'time',
    label: 'Time',
    value: INITIAL_VALUE,
    locale: 'en-GB',
    accentColor: 'orange',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

describe('InlinePicker', () => {
  test('reports the value that it opens with', () => {
    const props = createProps();

    render(<InlinePicker {...props} />);

    expect(props.onChange).toHaveBeenCalledWith(INITIAL_VALUE);
  });

  test('reports a changed value', () => {
    const props = createProps();
    render(<InlinePicker {...props} />);

    fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, CHOSEN_VALUE);

    expect(props.onChange).toHaveBeenLastCalledWith(CHOSEN_VALUE);
  });
});

describe('DialogPicker', () => {
  test('does not reopen the dialog when its parent renders', () => {
    render(<DialogPicker {...createProps()} />);

    screen.rerender(<DialogPicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed value', () => {
    const props = createProps();
    render(<DialogPicker {...props} />);

    const nativeEvent = { timestamp: CHOSEN_VALUE.getTime(), utcOffset: 0 };
    openDialog.mock.calls[0][0].onValueChange!({ nativeEvent }, CHOSEN_VALUE);

    expect(props.onChange).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  test('changes nothing when it is cancelled', () => {
    const props = createProps();
    render(<DialogPicker {...props} />);

    openDialog.mock.calls[0][0].onDismiss!();

    expect(props.onChange).not.toHaveBeenCalled();
  });
});
