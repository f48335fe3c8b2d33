import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '../../store/hooks';
import { TextInput, type TextInputProps } from '../../ui/inputs/text-input';
import { type FieldProps, useField } from './use-field';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  TextInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, onChange, error, registerInput } = useField<Values, string>(control, name);
  return (
    <TextInput
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      error={error}
      {...inputProps}
    />
  );
}

/** @deprecated Use `CostFields`. */
export function CostField<Values extends FieldValues>(
  props: Omit<FieldProps<Values, string>, 'label'>,
): ReactNode {
  const { currency } = useFormatter().options;
  return <TextField label="Cost" prefix={currency} inputMode="decimal" {...props} />;
}
