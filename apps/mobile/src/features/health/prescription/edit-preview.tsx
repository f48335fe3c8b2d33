import {
  getDatePart,
  getTimePart,
  isClockTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { canChangeFromNow } from '@pet-records/domain/treatments/plan-edit';
import { isRepeating } from '@pet-records/domain/treatments/prescriptions';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { SegmentedField } from '../../../shared/forms/choice-fields';
import { DateField } from '../../../shared/forms/date-time-fields';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { Banner } from '../../../ui/banner';
import { describeEdit } from './describe-edit';
import { parsePrescription } from './prescription-schema';
import type { PrescriptionValues } from './prescription-values';
import type { EditProps } from './stale-notice';
import { useIsSaving } from './use-form-status';

function NextDoseFields({ values: { steps } }: Pick<EditProps, 'values'>): ReactNode {
  const { formatMessage, formatTime } = useFormatter();
  const { control } = useFormContext<PrescriptionValues>();
  const times = steps.filter(isRepeating).flatMap(({ doses }) => doses.map(({ time }) => time));
  const options = [...new Set(times.filter(isClockTime))]
    .sort()
    .map((time) => ({ value: time, label: formatTime(time) }));
  return (
    <>
      <DateField
        control={control}
        name="nextDoseDate"
        label={formatMessage('treatments.edit.nextDoseDate')}
        isClearable
      />
      {options.length > 1 && (
        <SegmentedField<PrescriptionValues, string | null>
          control={control}
          name="nextDoseTime"
          label={formatMessage('treatments.edit.nextDoseTime')}
          options={options}
        />
      )}
    </>
  );
}

/** Names the next dose and what else saving would change, and lets the user move that dose. */
export function EditPreview({ treatment: storedTreatment, values }: EditProps): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { setValue } = useFormContext<PrescriptionValues>();
  const isSaving = useIsSaving();
  // A running save changes the stored treatment, which the preview must not take for another edit.
  const [treatment, setTreatment] = useState(storedTreatment);
  if (!isSaving && treatment !== storedTreatment) setTreatment(storedTreatment);
  const isInPlace =
    values.scope === 'fromNow' &&
    !values.steps.every((step) => canChangeFromNow(treatment, step, time));
  const scope = isInPlace ? 'correction' : values.scope;
  const edit = parsePrescription({ ...values, scope }, formatter.options.locale)?.edit;
  const description = edit && describeEdit({ treatment, edit, time, formatter });
  const isMoving = scope === 'fromNow' && values.nextDoseTime !== null;
  const movableDose = isMoving ? undefined : description?.movableDose;

  function startMove(start: LocalDateTime): void {
    setValue('nextDoseDate', getDatePart(start));
    setValue('nextDoseTime', getTimePart(start));
  }

  return (
    <>
      {isMoving && <NextDoseFields values={values} />}
      {description && description.sentences.length > 0 && (
        <Banner
          tone={description.tone}
          message={description.sentences.join('\n')}
          action={
            movableDose && {
              label: formatter.formatMessage('treatments.edit.moveNextDose'),
              onPress: () => startMove(movableDose.start),
            }
          }
        />
      )}
    </>
  );
}
