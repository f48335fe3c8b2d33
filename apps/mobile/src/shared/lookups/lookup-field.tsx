import { normalizeLabel } from '@pet-records/domain/lookups/labels';
import { sortTypesByUsage } from '@pet-records/domain/records/type-usage';
import type { LookupKind } from '@pet-records/domain/tables/definitions/lookup-items';
import type { LookupItem } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLookupLabel, selectLookupOptions } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { SelectInput } from '../../ui/inputs/select-input';
import type { Option } from '../../ui/option';
import { type FieldProps, useField } from '../forms/use-field';
import { AddLookupForm } from './add-lookup-form';

const SUGGESTION_COUNT = 4;
const PROFILE_KINDS: readonly LookupKind[] = ['species', 'group'];

interface LookupFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  kind: LookupKind;
  /** Offers `null` under this label. */
  nullLabel?: string;
  /** Called after the user has changed the value. */
  onSelect?: (id: string | null) => void;
}

function toOption({ id, label }: LookupItem): Option<string | null> {
  return { value: id, label };
}

/** A new pet gets the start of the list, where the commonest default types are. */
function selectSuggestedTypes(state: RootState, kind: LookupKind, petId = ''): LookupItem[] {
  if (PROFILE_KINDS.includes(kind)) return [];
  const types = selectLookupOptions(state, kind);
  const records = selectRecordsByPetId(state, petId);
  return (records ? sortTypesByUsage(types, records) : types).slice(0, SUGGESTION_COUNT);
}

/**
 * Picks an item of a list, or adds one inline. A record's type that starts empty also offers the
 * most used types of the route's pet as chips.
 */
export function LookupField<Values extends FieldValues>({
  control,
  name,
  kind,
  nullLabel,
  onSelect,
  ...inputProps
}: LookupFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<Values, string | null>(control, name);
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  const store = useAppStore();
  const [suggestedTypes] = useState(() =>
    value ? [] : selectSuggestedTypes(store.getState(), kind, petId),
  );
  const items = useAppSelector((state) => selectLookupOptions(state, kind));
  const valueLabel = useAppSelector((state) =>
    value ? selectLookupLabel(state, value) : undefined,
  );
  // Items with equal labels share one option, whose id can differ from `value`.
  const selectedItem = items.find(
    ({ label }) => normalizeLabel(label) === normalizeLabel(valueLabel ?? ''),
  );
  const options = items.map(toOption);
  if (nullLabel) options.unshift({ value: null, label: nullLabel });

  function selectItem(id: string | null): void {
    onChange(id);
    onSelect?.(id);
  }

  return (
    <SelectInput
      {...inputProps}
      options={options}
      suggestedOptions={suggestedTypes.map(toOption)}
      value={selectedItem?.id ?? value}
      unlistedValueText={valueLabel}
      onChange={selectItem}
      error={error}
      renderFooter={(closeSheet) => (
        <AddLookupForm
          kind={kind}
          onAdded={(id) => {
            closeSheet();
            selectItem(id);
          }}
        />
      )}
    />
  );
}
