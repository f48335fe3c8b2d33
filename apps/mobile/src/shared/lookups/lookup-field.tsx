import { normalizeLabel } from '@pet-records/domain/lookups/labels';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppSelector } from '../../store/hooks';
import { selectLookupLabel, selectLookupOptions } from '../../store/lookups/lookup-selectors';
import { SelectInput } from '../../ui/inputs/select-input';
import type { Option } from '../../ui/option';
import { type FieldProps, useField } from '../forms/use-field';
import { AddLookupForm } from './add-lookup-form';

interface LookupFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  kind: LookupKind;
  /** Offers `null` under this label. */
  nullLabel?: string;
}

/** Picks an item of a type list, or adds one inline. */
export function LookupField<Values extends FieldValues>({
  control,
  name,
  kind,
  nullLabel,
  ...inputProps
}: LookupFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<Values, string | null>(control, name);
  const items = useAppSelector((state) => selectLookupOptions(state, kind));
  const valueLabel = useAppSelector((state) =>
    value ? selectLookupLabel(state, value) : undefined,
  );
  // Items with equal labels share one option, whose id can differ from `value`.
  const selectedItem = items.find(
    ({ label }) => normalizeLabel(label) === normalizeLabel(valueLabel ?? ''),
  );
  const options: Option<string | null>[] = items.map(({ id, label }) => ({ value: id, label }));
  if (nullLabel) options.unshift({ value: null, label: nullLabel });

  return (
    <SelectInput
      {...inputProps}
      options={options}
      value={selectedItem?.id ?? value}
      unlistedValueText={valueLabel}
      onChange={onChange}
      error={error}
      renderFooter={(closeSheet) => (
        <AddLookupForm
          kind={kind}
          onAdded={(id) => {
            closeSheet();
            onChange(id);
          }}
        />
      )}
    />
  );
}
