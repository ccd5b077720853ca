import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The library's Android component reopens the dialog, and resets its selection, whenever a callback prop changes.
function AndroidDateDialog({ onChange, onDismiss, ...otherProps }) {
  function confirmDate(event, date) {
    onDismiss();
    onChange(date);
  }

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...otherProps, mode: 'date', onDismiss, onValueChange: confirmDate })
  );

  useEffect(() => {
    openDialog();

    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

/**
 * Open while mounted. The chosen date keeps value's time of day. Android's dialog calls `onDismiss` when it closes,
 * with or without a date. iOS's inline calendar never does, because turning its month wheel also calls `onChange`.
 */
export function DatePicker({ onChange, onDismiss, ...otherProps }) {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...otherProps} onChange={onChange} onDismiss={onDismiss} />;
  }

  return (
    <DateTimePicker {...otherProps} display="inline" mode="date" onValueChange={(event, date) => onChange(date)} />
  );
}
