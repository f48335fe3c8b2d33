import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import { findEditedPhase } from '@pet-records/domain/treatments/plan-edit';
import { formatPrescription } from '@pet-records/domain/treatments/prescription-text';
import { hasEqualDosing } from '@pet-records/domain/treatments/prescriptions';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { findPrescribedPhase } from '@pet-records/domain/treatments/treatment-status';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { Banner } from '../../../ui/banner';
import { getPrescriptionValues, type PrescriptionValues } from './prescription-values';
import { useIsSaving } from './use-form-status';

export interface EditProps {
  /** As it is stored now. */
  treatment: Treatment;
  values: PrescriptionValues;
}

/** Says so if the form no longer shows the stored prescription, and offers to load that. */
export function StaleNotice({ treatment, values: { base, scope, details } }: EditProps): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { reset, getValues } = useFormContext<PrescriptionValues>();
  const isSaving = useIsSaving();
  const editedPhase = findEditedPhase(treatment, { ...base, scope }, time);
  const phase = editedPhase ?? findPrescribedPhase(treatment, time);
  const { prescription } = phase;
  const hasCurrentDetails = [base.original.details, details].includes(prescription.details);
  const isCurrent =
    editedPhase !== undefined &&
    hasEqualDosing(base.original, prescription) &&
    hasCurrentDetails &&
    (phase.id !== base.phaseId || base.original.start === prescription.start);
  if (isCurrent || isSaving || scope === 'newStep') return null;

  const loadLatestValues = (): void =>
    reset(
      {
        ...getValues(),
        ...getPrescriptionValues(phase, scope, formatter.options.locale),
        ...(hasCurrentDetails && { details }),
      },
      { keepDefaultValues: true },
    );
  return (
    <Banner
      tone="warning"
      message={formatter.formatMessage('treatments.edit.changedMeanwhile', {
        prescription: joinParts(
          getFirstLine(prescription.details),
          formatPrescription(prescription, formatter),
        ),
      })}
      action={{
        label: formatter.formatMessage('treatments.edit.showLatest'),
        onPress: loadLatestValues,
      }}
    />
  );
}
