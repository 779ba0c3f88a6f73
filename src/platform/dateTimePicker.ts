/**
 * A modal picker that is open while mounted. Values are wall-clock strings, `YYYY-MM-DD` for a date and
 * `HH:mm` for a time, so the phone's time zone cannot shift them.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
