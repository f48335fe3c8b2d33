import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Checkbox } from '../../ui/inputs/checkbox';
import { FieldFrame } from '../../ui/inputs/field-frame';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { type FieldProps, useField } from './use-field';

export function SegmentedField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Value> & { options: readonly Option<Value>[] }): ReactNode {
  const { value, onChange, error } = useField<Values, Value>(control, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
}: Omit<FieldProps<Values, boolean>, 'hint'>): ReactNode {
  const { value, onChange } = useField<Values, boolean>(control, name);
  return <Checkbox label={label} isChecked={value} onChange={onChange} />;
}
