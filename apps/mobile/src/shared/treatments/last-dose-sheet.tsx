import type { Treatment } from '@pet-records/domain/treatments/treatment';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { recordLastDose } from '../../store/treatments/record-last-dose';
import { getTreatmentReference } from '../../store/treatments/treatment-selectors';
import { DateField } from '../forms/date-time-fields';
import { createPastDateSchema } from '../forms/form-schemas';
import { FormSheet } from '../forms/form-sheet';
import { useValidatedForm } from '../forms/use-validated-form';
import { useTreatmentName } from './use-treatment-name';

interface LastDoseSheetProps {
  treatment: Treatment;
  onClose: () => void;
}

/** Records the date of the last dose of a treatment for which `isLastDoseUnknown` holds. */
export function LastDoseSheet({ treatment, onClose }: LastDoseSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const today = useAppSelector(selectToday);
  const form = useValidatedForm<{ date: string | null }, { date: string }>({
    schema: v.object({ date: createPastDateSchema(today) }),
    initialValues: { date: null },
    async onSubmit({ date }) {
      await dispatch(recordLastDose(getTreatmentReference(treatment), date));
      onClose();
    },
  });
  return (
    <FormSheet
      title={useTreatmentName(treatment)}
      form={form}
      saveLabel={formatMessage('treatments.lastGiven.save')}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="date"
        label={formatMessage('treatments.lastGiven.date')}
        hint={formatMessage('treatments.lastGiven.explanation')}
      />
    </FormSheet>
  );
}
