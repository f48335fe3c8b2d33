import { getLookupLabel, listLookupOptions } from '@pet-records/domain/lookups/labels';
import { formatHeader, listSheetFields } from '@pet-records/domain/spreadsheets/columns';
import type { ParsedSheet, Reference } from '@pet-records/domain/spreadsheets/import-types';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectHousehold } from '../../store/spreadsheets/household';
import { SelectInput } from '../../ui/inputs/select-input';
import type { Option } from '../../ui/option';
import { formatQuestion, type PreviewProps } from './preview-props';

type SheetProps = PreviewProps & { parsed: ParsedSheet };

function useFileOptions(isInFile: boolean): Option<undefined>[] {
  const label = useFormatter().formatMessage('spreadsheets.options.fromFile');
  return isInFile ? [{ value: undefined, label }] : [];
}

export function PetField({ flow, preview, parsed }: SheetProps): ReactNode {
  const { formatMessage } = useFormatter();
  const { pets, lookupIndex } = useAppSelector(selectHousehold);
  const firstPet = parsed.rows[0]?.values.petId as Reference | undefined;
  const fileOptions = useFileOptions(parsed.mapping.pet !== undefined || Boolean(firstPet?.label));
  const options = pets.map(({ pet: { id, name, speciesId } }) => {
    const species = getLookupLabel(lookupIndex, speciesId);
    return {
      value: id,
      label: formatMessage('spreadsheets.options.petWithSpecies', { name, species }),
    };
  });
  return (
    <SelectInput<string | undefined>
      label={formatMessage('tables.pets.noun')}
      options={[...fileOptions, ...options]}
      value={flow.choices.petId}
      error={
        pets.length === 0
          ? formatMessage('spreadsheets.options.noPets')
          : formatQuestion(preview, 'pet', formatMessage)
      }
      onChange={(petId) => flow.changeChoices({ petId })}
    />
  );
}

/** One species, or one type, for every row. */
export function ListItemField({
  flow,
  preview,
  parsed,
  column,
}: SheetProps & { column: 'species' | 'type' }): ReactNode {
  const { formatMessage } = useFormatter();
  const { lookupIndex } = useAppSelector(selectHousehold);
  const fileOptions = useFileOptions(parsed.mapping[column] !== undefined);
  const list = listSheetFields(parsed.table).find((field) => field.column === column)?.list;
  const items = list ? listLookupOptions(lookupIndex, list) : [];
  return (
    <SelectInput<string | undefined>
      label={formatHeader(column, formatMessage)}
      options={[...fileOptions, ...items.map(({ label }) => ({ value: label, label }))]}
      value={flow.choices[column]}
      error={formatQuestion(preview, column, formatMessage)}
      onChange={(label) => flow.changeChoices({ [column]: label })}
    />
  );
}
