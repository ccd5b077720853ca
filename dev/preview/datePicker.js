import { format } from 'date-fns/format';

const DATE_PATTERN = 'yyyy-MM-dd';

/** Like the native picker, it changes the date and keeps the time of day. */
export function PreviewDatePicker({ value, maximumDate, onChange }) {
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(new Date(`${target.value}T${format(value, 'HH:mm')}`));
    }
  }

  return (
    <input
      required
      type="date"
      aria-label="Date picker"
      defaultValue={format(value, DATE_PATTERN)}
      max={format(maximumDate, DATE_PATTERN)}
      onChange={handleChange}
    />
  );
}
