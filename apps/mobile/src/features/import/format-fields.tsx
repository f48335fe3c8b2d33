import type { MessageFormatter } from '@pet-records/domain/messages/message-formatter';
import { CSV_ENCODINGS } from '@pet-records/domain/spreadsheets/files/encodings';
import type { ReactNode } from 'react';

import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
import { useFormatter } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import type { Option } from '../../ui/option';
import { formatQuestion, type PreviewProps } from './preview-props';

const FORMAT_NAMES = ['dateOrder', 'decimalSeparator', 'unit'] as const;
const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

function listOptions(
  name: (typeof FORMAT_NAMES)[number],
  formatMessage: MessageFormatter,
): Option<string | undefined>[] {
  const optionsByName = {
    dateOrder: DATE_ORDERS.map((value) => ({
      value,
      label: formatMessage(`spreadsheets.options.dateOrders.${value}`),
    })),
    decimalSeparator: [
      { value: '.', label: formatMessage('spreadsheets.options.decimalPoint') },
      { value: ',', label: formatMessage('spreadsheets.options.decimalComma') },
    ],
    unit: MASS_UNIT_OPTIONS,
  };
  const label = formatMessage('spreadsheets.options.automatic');
  return [{ value: undefined, label }, ...optionsByName[name]];
}

/** While collapsed, shows the formats that the user must choose or has chosen. */
export function FormatFields({
  flow: { choices, changeChoices, changeEncoding },
  preview,
  isExpanded,
}: PreviewProps & { isExpanded: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const { decoding } = preview.source;
  const names = FORMAT_NAMES.filter(
    (name) =>
      (name !== 'unit' || preview.selectedSheet?.mapping.weight !== undefined) &&
      (isExpanded || name in choices || formatQuestion(preview, name, formatMessage)),
  );
  const hasEncodingField = decoding && (isExpanded || decoding.isEncodingUncertain);
  if (names.length === 0 && !hasEncodingField) return null;
  return (
    <FieldRow>
      {names.map((name) => (
        <SelectInput
          key={name}
          label={formatMessage(`spreadsheets.options.${name}`)}
          options={listOptions(name, formatMessage)}
          value={choices[name]}
          error={formatQuestion(preview, name, formatMessage)}
          onChange={(value) => changeChoices({ [name]: value })}
        />
      ))}
      {hasEncodingField && (
        <SelectInput<string>
          label={formatMessage('spreadsheets.options.encoding')}
          options={CSV_ENCODINGS.map((value) => ({
            value,
            label: formatMessage(`spreadsheets.options.encodings.${value}`),
          }))}
          value={decoding.encoding}
          unlistedValueText={decoding.encoding.toUpperCase()}
          hint={formatMessage('spreadsheets.options.encodingHint')}
          onChange={changeEncoding}
        />
      )}
    </FieldRow>
  );
}
