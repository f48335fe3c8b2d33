import { decodeMessage } from '@pet-records/domain/messages/message';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

import { useFormatter } from '../../store/hooks';

/** A form's control, whatever its schema outputs. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- `Control` is invariant in its output.
export type FormControl<Values extends FieldValues> = Control<Values, unknown, any>;

/** Binds a component to the form field `name`, whose type must be `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus the input when it is invalid. */
  registerInput: RefCallBack;
}

export function useField<Values extends FieldValues, Value>(
  control: FormControl<Values>,
  name: FieldPathByValue<Values, Value>,
): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  const { formatMessage } = useFormatter();
  const encodedError = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    error: encodedError && formatMessage(decodeMessage(encodedError)),
    registerInput: field.ref,
  };
}
