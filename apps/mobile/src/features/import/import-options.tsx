import { IMPORT_TABLE_NAMES } from '@pet-records/domain/csv/columns';
import { getLookupLabel, listLookupOptions } from '@pet-records/domain/lookups/labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectHousehold } from '../../store/spreadsheets/household';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { ColumnFields } from './column-fields';
import { FormatFields } from './format-fields';
import { OtherColumns } from './other-columns';
import { findQuestionText, type PreviewProps } from './preview-props';

const FROM_FILE_OPTION = { value: undefined, label: 'As in the file' };

function PetField({ flow, preview }: PreviewProps): ReactNode {
  const { pets, lookupIndex } = useAppSelector(selectHousehold);
  const options = pets.map(({ pet }) => ({
    value: pet.id,
    label: `${pet.name} (${getLookupLabel(lookupIndex, pet.speciesId)})`,
  }));
  const hasPetColumn = preview.mapping.pet !== undefined;
  return (
    <SelectInput<string | undefined>
      label="Pet"
      options={hasPetColumn ? [FROM_FILE_OPTION, ...options] : options}
      value={flow.choices.petId}
      error={
        pets.length === 0 ? 'Add or import your pets first.' : findQuestionText(preview, 'pet')
      }
      onChange={(petId) => flow.changeChoices({ petId })}
    />
  );
}

function SpeciesField({ flow, preview }: PreviewProps): ReactNode {
  const { lookupIndex } = useAppSelector(selectHousehold);
  const options = listLookupOptions(lookupIndex, 'species').map(({ label }) => ({
    value: label,
    label,
  }));
  return (
    <SelectInput<string | undefined>
      label="Species"
      options={preview.mapping.species === undefined ? options : [FROM_FILE_OPTION, ...options]}
      value={flow.choices.species}
      error={findQuestionText(preview, 'species')}
      onChange={(species) => flow.changeChoices({ species })}
    />
  );
}

/** Columns and formats are collapsed, except those about which the file raises a question. */
export function ImportOptions({ flow, preview }: PreviewProps): ReactNode {
  const { formatMessage } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { table } = preview.parsed;
  return (
    <>
      <FieldRow>
        <SelectInput
          label="Import as"
          options={IMPORT_TABLE_NAMES.map((value) => ({
            value,
            label: formatMessage(`tables.${value}.title`),
          }))}
          value={flow.choices.table ?? table}
          onChange={(nextTable) => flow.changeChoices({ table: nextTable, mapping: undefined })}
        />
        {table === 'pets' ? (
          <SpeciesField flow={flow} preview={preview} />
        ) : (
          <PetField flow={flow} preview={preview} />
        )}
      </FieldRow>
      <OtherColumns flow={flow} preview={preview} />
      <Button
        variant="tonal"
        label={isExpanded ? 'Hide columns and formats' : 'Change columns and formats'}
        icon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <ColumnFields flow={flow} preview={preview} isExpanded={isExpanded} />
      <FormatFields flow={flow} preview={preview} isExpanded={isExpanded} />
    </>
  );
}
