import { listPhaseSpans } from '@pet-records/domain/treatments/phase-spans';
import { hasChosenStart } from '@pet-records/domain/treatments/plan-correction';
import { canChangeFromNow, findEditedPhase } from '@pet-records/domain/treatments/plan-edit';
import { isSymptom, type Treatment } from '@pet-records/domain/treatments/treatment';
import { isVaccination } from '@pet-records/domain/vaccinations/vaccination-types';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { CheckboxField } from '../../../shared/forms/choice-fields';
import { CostFields } from '../../../shared/forms/cost-fields';
import { LookupField } from '../../../shared/lookups/lookup-field';
import { ReminderField } from '../../../shared/reminders/reminder-field';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { selectLookupIndex } from '../../../store/lookups/lookup-selectors';
import { FieldFrame } from '../../../ui/inputs/field-frame';
import { PhaseRows } from '../plan/phase-rows';
import { DetailsField, ScopeField } from '../prescription/common-fields';
import { CoursePreview } from '../prescription/course-preview';
import { DoseTimeFields } from '../prescription/dose-time-fields';
import { EditPreview } from '../prescription/edit-preview';
import { parsePrescription } from '../prescription/prescription-schema';
import { RepeatFields } from '../prescription/repeat-fields';
import { StaleNotice } from '../prescription/stale-notice';
import { useFormValues } from '../prescription/use-form-status';
import { useRouteTreatment } from '../use-route-treatment';
import { CourseFields } from './course-fields';
import {
  type HealthContext,
  type HealthValues,
  isHistoryInput,
  listLastGivenDates,
  toLastGivenAnswer,
} from './health-form';
import { LastGivenFields } from './last-given-fields';
import { SavedDoses } from './saved-doses';

function LaterSteps({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatMessage } = useFormatter();
  const spans = listPhaseSpans(treatment, useAppSelector(selectLocalTime)).filter(
    ({ phase, state }) => phase.kind === 'step' && (state === 'planned' || state === 'onHold'),
  );
  if (spans.length === 0) return null;
  return (
    <FieldFrame label={formatMessage('treatments.steps.later')}>
      <PhaseRows treatment={treatment} spans={spans} />
    </FieldFrame>
  );
}

export function HealthFields({ context }: { context: HealthContext }): ReactNode {
  const { formatMessage } = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const treatment = useRouteTreatment();
  const { control } = useFormContext<HealthValues>();
  const values = useFormValues<HealthValues>();
  const { base, scope } = values;
  const repeat = values.steps[0]?.repeat ?? 'none';
  const course = parsePrescription(values, context.locale)?.course;
  const lastGivenDates = listLastGivenDates(values, course, context);
  const lastGiven = lastGivenDates && toLastGivenAnswer(values, lastGivenDates);
  const offersScope = treatment && canChangeFromNow(treatment, { repeat }, time);
  const phase = treatment && findEditedPhase(treatment, { ...base, scope }, time);
  const hasStartDate = !(offersScope && scope === 'fromNow') && (!phase || hasChosenStart(phase));
  // The form of a saved entry holds one phase, whose doses are not those of the whole course.
  const isWholeCourse = !offersScope && (treatment?.phases.length ?? 1) === 1;
  const hasCoursePreview =
    isWholeCourse &&
    !isSymptom(values) &&
    !context.pet.archivedOn &&
    (!lastGivenDates || lastGiven);
  const { savedRecord } = context;

  return (
    <>
      {treatment && <SavedDoses treatment={treatment} />}
      {treatment && <StaleNotice treatment={treatment} values={values} />}
      <LookupField
        control={control}
        name="typeId"
        label={formatMessage('common.type')}
        kind="healthType"
      />
      {offersScope && <ScopeField />}
      <DetailsField isVaccine={isVaccination(values, lookupIndex)} />
      <RepeatFields values={values} hasStartDate={hasStartDate} />
      <DoseTimeFields values={values} isCompact={isSymptom(values) && !values.showsAmounts} />
      {!savedRecord && <CourseFields values={values} course={course} />}
      {lastGivenDates && <LastGivenFields dates={lastGivenDates} />}
      {course && hasCoursePreview && <CoursePreview course={course} lastGiven={lastGiven} />}
      {treatment && <EditPreview treatment={treatment} values={values} />}
      {treatment && <LaterSteps treatment={treatment} />}
      {!isHistoryInput(values, context) && repeat !== 'asNeeded' && (
        <>
          <ReminderField
            control={control}
            name="reminderOffsetMin"
            getSchedule={() => course?.find(({ end }) => (end ?? time.today) >= time.today) ?? null}
            savedRecord={savedRecord && { ...savedRecord, ...base.original, recurrenceStart: null }}
          />
          {values.reminderOffsetMin !== null && (
            <CheckboxField
              control={control}
              name="hasFollowUp"
              label={formatMessage('treatments.reminder.followUp')}
            />
          )}
        </>
      )}
      <CostFields
        control={control}
        hint={repeat === 'none' ? undefined : formatMessage('treatments.form.repeatingCost')}
      />
    </>
  );
}
