import { MAX_LINE_LENGTH } from '@pet-records/domain/schemas/fields';
import { formatDoseUnit, NAMED_DOSE_UNITS } from '@pet-records/domain/treatments/dose-amounts';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useField } from '../../../shared/forms/use-field';
import { useFormatter } from '../../../store/hooks';
import { Button } from '../../../ui/button';
import { SelectInput } from '../../../ui/inputs/select-input';
import { TextInput } from '../../../ui/inputs/text-input';
import { type PrescriptionValues, UNCHOSEN_UNIT } from './prescription-values';

const LISTED_UNITS = ['mg', 'ml', ...NAMED_DOSE_UNITS];
const SUGGESTION_COUNT = 4;

function OtherUnitForm({ onSubmit }: { onSubmit: (unit: string) => void }): ReactNode {
  const { formatMessage } = useFormatter();
  const [text, setText] = useState('');
  return (
    <>
      <TextInput
        label={formatMessage('treatments.form.otherUnit')}
        autoCapitalize="none"
        maxLength={MAX_LINE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {text.trim() !== '' && (
        <Button
          label={formatMessage('treatments.form.useUnit')}
          onPress={() => onSubmit(text.trim())}
        />
      )}
    </>
  );
}

export function UnitField(): ReactNode {
  const formatter = useFormatter();
  const { control } = useFormContext<PrescriptionValues>();
  const { value, onChange, error } = useField<PrescriptionValues, string | null>(
    control,
    'doseUnit',
  );
  const [wasUnchosen] = useState(value === UNCHOSEN_UNIT);
  const options = LISTED_UNITS.map((unit) => ({
    value: unit,
    label: formatDoseUnit(unit, formatter),
  }));
  return (
    <SelectInput
      label={formatter.formatMessage('treatments.form.unit')}
      suggestedOptions={wasUnchosen ? options.slice(0, SUGGESTION_COUNT) : []}
      options={[
        ...options,
        { value: null, label: formatter.formatMessage('treatments.form.noUnit') },
      ]}
      value={value}
      unlistedValueText={value || undefined}
      onChange={onChange}
      error={error}
      renderFooter={(closeSheet) => (
        <OtherUnitForm
          onSubmit={(unit) => {
            closeSheet();
            onChange(unit);
          }}
        />
      )}
    />
  );
}
