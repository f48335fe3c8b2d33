import { getObservationTraits } from '@pet-records/domain/observations/observation-types';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '../../shared/forms/choice-fields';
import { TextField } from '../../shared/forms/text-fields';
import { useFormatter } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import type { ObservationEditorForm } from './observation-form';

interface ValueFieldsProps {
  form: ObservationEditorForm;
  /** The unit with which the type opened. If it is not a usual one, the unit is free text. */
  initialUnit: string;
  autoFocus: boolean;
}

export function ValueFields({
  form: { control, submitForm },
  initialUnit,
  autoFocus,
}: ValueFieldsProps): ReactNode {
  const { formatMessage } = useFormatter();
  const [typeId, unit] = useWatch({ control, name: ['typeId', 'unit'] });
  const { units } = getObservationTraits(typeId);
  const hasUsualUnit = units.includes(initialUnit);
  const unitProps = {
    control,
    name: 'unit',
    label: formatMessage('observations.editor.unit'),
  } as const;
  return (
    <FieldRow>
      <TextField
        control={control}
        name="value"
        label={formatMessage('observations.editor.value')}
        suffix={hasUsualUnit ? unit : undefined}
        inputMode="decimal"
        autoFocus={autoFocus}
        onSubmitEditing={submitForm}
      />
      {!hasUsualUnit && <TextField {...unitProps} autoCapitalize="none" autoCorrect={false} />}
      {hasUsualUnit && units.length > 1 && (
        <SegmentedField {...unitProps} options={units.map((value) => ({ value, label: value }))} />
      )}
    </FieldRow>
  );
}
