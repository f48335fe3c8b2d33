import { Calendar, Clock } from '../icons';
import type { FieldFrameProps } from './field-frame';

export const ICONS_BY_MODE = { date: Calendar, time: Clock };

export interface DateTimeInputProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm` by `mode`; `null` if empty. A browser can also yield invalid text. */
  value: string | null;
  /** `value` as the user reads it. */
  valueText: string | undefined;
  /** Where a phone's picker opens while `value` is `null`. */
  initialPickerValue: string;
  onChange: (value: string | null) => void;
  isClearable?: boolean;
  is24Hour?: boolean;
}
