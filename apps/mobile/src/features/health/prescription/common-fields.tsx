import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SegmentedField } from '../../../shared/forms/choice-fields';
import { TextField } from '../../../shared/forms/text-fields';
import { useFormatter } from '../../../store/hooks';
import type { PrescriptionValues } from './prescription-values';

export function DetailsField({ isVaccine = false }: { isVaccine?: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <TextField
      control={useFormContext<PrescriptionValues>().control}
      name="details"
      label={formatMessage('common.details')}
      placeholder={formatMessage(
        isVaccine ? 'vaccinations.namePlaceholder' : 'treatments.form.detailsPlaceholder',
      )}
      multiline
    />
  );
}

export function ScopeField(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <SegmentedField<PrescriptionValues, PrescriptionValues['scope']>
      control={useFormContext<PrescriptionValues>().control}
      name="scope"
      label={formatMessage('treatments.edit.scope')}
      options={[
        { value: 'fromNow', label: formatMessage('treatments.edit.fromNow') },
        { value: 'correction', label: formatMessage('treatments.edit.correction') },
      ]}
    />
  );
}
