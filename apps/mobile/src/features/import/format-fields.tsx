import { CSV_ENCODINGS } from '@pet-records/domain/csv/encodings';
import type { ReactNode } from 'react';

import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import type { ImportChoices } from '../../store/spreadsheets/import-csv';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import type { Option } from '../../ui/option';
import { findQuestionText, type PreviewProps } from './preview-props';

type FormatName = 'dateOrder' | 'decimalSeparator' | 'unit';
type FormatField = {
  [Name in FormatName]: { name: Name; label: string; options: Option<ImportChoices[Name]>[] };
}[FormatName];

const FORMAT_FIELDS: FormatField[] = [
  {
    name: 'dateOrder',
    label: 'Date order',
    options: [
      { value: 'dayFirst', label: 'Day first' },
      { value: 'monthFirst', label: 'Month first' },
      { value: 'yearFirst', label: 'Year first' },
    ],
  },
  {
    name: 'decimalSeparator',
    label: 'Decimal mark',
    options: [
      { value: '.', label: 'Point (4.25)' },
      { value: ',', label: 'Comma (4,25)' },
    ],
  },
  {
    name: 'unit',
    label: 'Weight unit',
    options: MASS_UNIT_OPTIONS,
  },
];

/** While collapsed, shows the formats that the user must choose or has chosen. */
export function FormatFields({
  flow: { choices, changeChoices },
  preview,
  isExpanded,
}: PreviewProps & { isExpanded: boolean }): ReactNode {
  const fields = FORMAT_FIELDS.filter(
    ({ name }) =>
      (name !== 'unit' || preview.parsed.table === 'weights') &&
      (isExpanded || name in choices || findQuestionText(preview, name)),
  );
  const hasEncodingField =
    isExpanded || preview.decoding.isEncodingUncertain || 'encoding' in choices;
  if (fields.length === 0 && !hasEncodingField) return null;
  return (
    <FieldRow>
      {fields.map(({ name, label, options }) => (
        <SelectInput
          key={name}
          label={label}
          options={[{ value: undefined, label: 'Automatic' }, ...options]}
          value={choices[name]}
          error={findQuestionText(preview, name)}
          onChange={(value) => changeChoices({ [name]: value })}
        />
      ))}
      {hasEncodingField && (
        <SelectInput<string>
          label="Text encoding"
          options={CSV_ENCODINGS}
          value={choices.encoding ?? preview.decoding.encoding}
          unlistedValueText={preview.decoding.encoding.toUpperCase()}
          hint="Change it if letters look wrong."
          onChange={(encoding) => changeChoices({ encoding })}
        />
      )}
    </FieldRow>
  );
}
