import type { Phase } from '@pet-records/domain/treatments/phases';
import { hasChosenStart } from '@pet-records/domain/treatments/plan-correction';
import { canChangeFromNow, type EditScope } from '@pet-records/domain/treatments/plan-edit';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { getTreatmentStatus } from '@pet-records/domain/treatments/treatment-status';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormSheet } from '../../../shared/forms/form-sheet';
import { useValidatedForm } from '../../../shared/forms/use-validated-form';
import { useTreatmentName } from '../../../shared/treatments/use-treatment-name';
import { useAppDispatch, useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime, selectNow } from '../../../store/household/household-time';
import { editTreatment } from '../../../store/treatments/save-treatment';
import { getTreatmentReference } from '../../../store/treatments/treatment-selectors';
import { AddButton } from '../prescription/add-button';
import { DetailsField, ScopeField } from '../prescription/common-fields';
import { CoursePreview } from '../prescription/course-preview';
import { DoseTimeFields } from '../prescription/dose-time-fields';
import { EditPreview } from '../prescription/edit-preview';
import {
  buildPrescriptionSchema,
  createDependentSchema,
  parsePrescription,
} from '../prescription/prescription-schema';
import {
  getPrescriptionValues,
  type PrescriptionValues,
} from '../prescription/prescription-values';
import { RepeatFields } from '../prescription/repeat-fields';
import { StaleNotice } from '../prescription/stale-notice';
import { useFormValues } from '../prescription/use-form-status';

interface PhaseFieldsProps {
  treatment: Treatment;
  /** The phase to edit, or the draft of a new step. */
  phase: Phase;
  /** With `fromNow`, the user can also choose a correction. */
  scope: EditScope;
  /** Whether `phase` is a step that has not begun. */
  isPlanned: boolean;
}

function PhaseFields({ treatment, phase, scope, isPlanned }: PhaseFieldsProps): ReactNode {
  const { locale } = useFormatter().options;
  const time = useAppSelector(selectLocalTime);
  const values = useFormValues<PrescriptionValues>();
  // Most changes of a running treatment are to an amount or a time.
  const [isCompact, setIsCompact] = useState(
    () => scope === 'fromNow' && getTreatmentStatus(treatment, time) === 'current',
  );
  const offersScope =
    scope === 'fromNow' && values.steps.every((step) => canChangeFromNow(treatment, step, time));
  const isFromNow = offersScope && values.scope === 'fromNow';
  const course = isPlanned && parsePrescription(values, locale)?.course;
  return (
    <>
      <StaleNotice treatment={treatment} values={values} />
      {offersScope && <ScopeField />}
      {!isPlanned && !(isCompact && values.showsAmounts) && <DetailsField />}
      {!isCompact && (
        <RepeatFields values={values} hasStartDate={!isFromNow && hasChosenStart(phase)} />
      )}
      <DoseTimeFields values={values} isCompact={isCompact}>
        {isCompact && (
          <AddButton labelKey="treatments.form.moreOptions" onPress={() => setIsCompact(false)} />
        )}
      </DoseTimeFields>
      {course && <CoursePreview course={course} />}
      <EditPreview treatment={treatment} values={values} />
      {isPlanned && <DetailsField />}
    </>
  );
}

interface PhaseSheetProps extends Omit<PhaseFieldsProps, 'isPlanned'> {
  onRemove?: () => void;
  onClose: () => void;
}

/** Changes a treatment, corrects one of its phases, or adds or edits a step. */
export function PhaseSheet({ onRemove, onClose, ...props }: PhaseSheetProps): ReactNode {
  const { treatment, phase, scope } = props;
  const dispatch = useAppDispatch();
  const { formatMessage, options } = useFormatter();
  const name = useTreatmentName(treatment);
  const now = useAppSelector(selectNow);
  const isPlanned =
    phase.kind === 'step' && (phase.effectiveFrom > now || phase.suspendedBy !== null);
  const form = useValidatedForm({
    schema: createDependentSchema((values: PrescriptionValues) =>
      buildPrescriptionSchema(values, options.locale),
    ),
    initialValues: getPrescriptionValues(phase, scope, options.locale),
    async onSubmit({ edit }, reportProgressAndYield) {
      await dispatch(
        editTreatment(getTreatmentReference(treatment), edit, { reportProgressAndYield }),
      );
      onClose();
    },
  });
  const titles = {
    fromNow: formatMessage('treatments.edit.title', { name }),
    correction: formatMessage(
      isPlanned ? 'treatments.edit.stepTitle' : 'treatments.edit.correction',
    ),
    newStep: formatMessage('treatments.steps.add'),
  };
  return (
    <FormSheet
      title={titles[scope]}
      form={form}
      saveLabel={formatMessage(isPlanned ? 'treatments.edit.saveStep' : 'treatments.edit.save')}
      secondaryAction={
        onRemove && {
          label: formatMessage('common.remove'),
          question: isPlanned ? undefined : formatMessage('treatments.plan.removal.change'),
          onPress: onRemove,
        }
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PhaseFields {...props} isPlanned={isPlanned} />
      </FormProvider>
    </FormSheet>
  );
}
