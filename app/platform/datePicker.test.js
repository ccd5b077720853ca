import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { describeOn } from '../../test/native/operatingSystems';
import { DatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

const TODAY = new Date('2027-01-12T15:20:00Z');
const YESTERDAY = new Date('2027-01-11T15:20:00Z');
const PROPS = { value: TODAY, maximumDate: TODAY, onChange: jest.fn(), onDismiss: jest.fn() };

describeOn('ios', 'DatePicker', () => {
  beforeEach(() => render(<DatePicker {...PROPS} />));

  it('shows an inline calendar that ends at maximumDate', () => {
    expect(screen.toJSON().props).toMatchObject({ display: 'inline', mode: 'date', maximumDate: TODAY });
  });

  it('reports the chosen date', () => {
    fireEvent(screen.root, 'valueChange', {}, YESTERDAY);

    expect(PROPS.onChange).toHaveBeenCalledWith(YESTERDAY);
  });
});

describeOn('android', 'DatePicker', () => {
  let dialog;

  beforeEach(() => {
    render(<DatePicker {...PROPS} />);
    [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  });

  it('opens a dialog that ends at maximumDate', () => {
    expect(dialog).toMatchObject({ mode: 'date', value: TODAY, maximumDate: TODAY });
  });

  it('reports the chosen date', () => {
    dialog.onValueChange({}, YESTERDAY);

    expect(PROPS.onChange).toHaveBeenCalledWith(YESTERDAY);
  });

  it('reports a dismissal', () => {
    dialog.onDismiss();

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dismissal after a date is chosen', () => {
    dialog.onValueChange({}, YESTERDAY);

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when a callback prop changes', () => {
    screen.rerender(<DatePicker {...PROPS} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
