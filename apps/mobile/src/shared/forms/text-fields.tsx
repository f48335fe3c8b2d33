import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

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
