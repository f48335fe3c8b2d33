import { IMPORT_TABLE_NAMES } from '@pet-records/domain/csv/columns';
import { quoteText } from '@pet-records/domain/csv/errors';
import { formatList } from '@pet-records/domain/formatting/text';
import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { TABLE_LABELS } from '../../records/table-labels';
import { useAppSelector } from '../../store/hooks';
import { selectHousehold } from '../../store/spreadsheets/household';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-frame';
import { SelectInput } from '../../ui/inputs/select-input';
import { ColumnFields } from './column-fields';
import { FormatFields } from './format-fields';
import { findQuestionText, type PreviewProps } from './preview-props';

const TABLE_OPTIONS = IMPORT_TABLE_NAMES.map((value) => ({
  value,
  label: TABLE_LABELS[value].title,
}));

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
      options={hasPetColumn ? [{ value: undefined, label: 'As in the file' }, ...options] : options}
      value={flow.choices.petId}
      error={
        pets.length === 0 ? 'Add or import your pets first.' : findQuestionText(preview, 'pet')
      }
      onChange={(petId) => flow.changeChoices({ petId })}
    />
  );
}

/** Columns and formats are collapsed, except those about which the file raises a question. */
export function ImportOptions({ flow, preview }: PreviewProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { table } = preview.parsed;
  const mappedIndexes = Object.values(preview.mapping);
  const unmappedHeaders = preview.sheet.headers.filter(
    (_, index) => !mappedIndexes.includes(index),
  );
  return (
    <>
      <FieldRow>
        <SelectInput
          label="Import as"
          options={TABLE_OPTIONS}
          value={flow.choices.table ?? table}
          onChange={(nextTable) => flow.changeChoices({ table: nextTable, mapping: undefined })}
        />
        {table !== 'pets' && <PetField flow={flow} preview={preview} />}
      </FieldRow>
      {unmappedHeaders.length > 0 && (
        <Banner
          tone="warning"
          message={`${unmappedHeaders.length === 1 ? 'This column' : 'These columns'} won’t be imported: ${formatList(unmappedHeaders.map(quoteText))}.`}
        />
      )}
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
