import { listObservationHistories } from '@pet-records/domain/observations/observation-history';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { listActiveTreatments } from '@pet-records/domain/upcoming/active-treatments';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { HealthFields } from '../../features/health/editor/health-fields';
import { createHealthForm, type HealthContext } from '../../features/health/editor/health-form';
import { DoseCalendar } from '../../features/health/page/dose-calendar';
import { TreatmentPage } from '../../features/health/page/treatment-screen';
import { useRouteTreatment } from '../../features/health/use-route-treatment';
import { HistoryList } from '../../features/observations/history-list';
import { usePeriodSelection } from '../../features/observations/use-period-selection';
import { WeightSummary } from '../../features/weights/weight-summary';
import { useValidatedForm } from '../../shared/forms/use-validated-form';
import { NEW_RECORD_ID } from '../../shared/navigation/routes';
import { selectFormContext } from '../../shared/records/record-editor';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';

// A sample must not navigate, take the focus or write when it mounts.

interface SampleProps {
  records: PetRecords;
}

function HealthFormSample({ context }: { context: HealthContext }): ReactNode {
  const { createSchema, getInitialValues } = createHealthForm(context.time);
  const form = useValidatedForm({
    schema: createSchema(context),
    initialValues: getInitialValues(context),
    onSubmit: () => Promise.resolve(),
  });
  return (
    <FormProvider {...form}>
      <HealthFields context={context} />
    </FormProvider>
  );
}

function HealthEditorSample({ records: { pet } }: SampleProps): ReactNode {
  const store = useAppStore();
  const time = useAppSelector(selectLocalTime);
  const [context] = useState(() =>
    selectFormContext(store.getState(), 'healthEntries', {
      petId: pet.id,
      recordId: NEW_RECORD_ID,
    }),
  );
  // `HealthFields` would take the treatment of an open route for the one that it edits.
  if (useRouteTreatment() || !context) return null;
  return <HealthFormSample context={{ ...context, time }} />;
}

function TreatmentSample({ records }: SampleProps): ReactNode {
  const [treatment] = listActiveTreatments(records, useAppSelector(selectLocalTime));
  if (!treatment) return null;
  return (
    <>
      <TreatmentPage treatment={treatment} />
      {/* The page omits the calendar if `treatment` is weekly or rarer. */}
      <DoseCalendar treatment={treatment} />
    </>
  );
}

function ObservationHistorySample({ records }: SampleProps): ReactNode {
  const [history] = listObservationHistories(records, useAppSelector(selectLookupIndex));
  const selection = usePeriodSelection(history);
  if (!history || !selection) return null;
  return (
    <HistoryList petId={records.pet.id} typeLabel="" history={history} selection={selection} />
  );
}

function WeightsSample({ records }: SampleProps): ReactNode {
  return <WeightSummary petId={records.pet.id} />;
}

export const SCREEN_SAMPLES = [
  HealthEditorSample,
  TreatmentSample,
  ObservationHistorySample,
  WeightsSample,
];
