import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The library's Android component reopens the dialog, and resets its selection, whenever a callback prop changes.
function AndroidDateDialog(pickerProps) {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(pickerProps));

  useEffect(() => {
    openDialog();

    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/**
 * Open while mounted: an inline calendar on iOS and a dialog on Android. The chosen date keeps value's time of day.
 */
export function DatePicker({ onChange, ...otherProps }) {
  const pickerProps = { ...otherProps, mode: 'date', onValueChange: (event, date) => onChange(date) };

  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...pickerProps} />;
  }

  return <DateTimePicker {...pickerProps} display="inline" />;
}
