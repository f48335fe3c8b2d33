import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import type { DoseMark } from '@pet-records/domain/care/dose-marks';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import { type ReactNode, useState } from 'react';

import type { DoseReference, StoredDose } from '../../store/care/care-selectors';
import { selectLocalTime } from '../../store/household/household-time';
import { markDose } from '../../store/care/dose-thunks';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { useValidatedForm } from '../forms/use-validated-form';
import { DoseFields } from './dose-fields';
import { createDoseSchema, getInitialDoseValues } from './dose-form';
import { useMarkDose, useReportMarkResult } from './use-mark-dose';

interface DoseSheetProps {
  reference: DoseReference;
  dose: StoredDose;
  onClose: () => void;
}

/** Marks a dose with its details, changes them, or unmarks it. */
export function DoseSheet({ reference, dose, onClose }: DoseSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const applyMark = useMarkDose();
  const reportResult = useReportMarkResult();
  // Asked within the sheet, because iOS cannot dismiss a dialog and its sheet together.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { locale } = formatter.options;
  const {
    control,
    formState: { isDirty },
    submitForm,
    submitError,
  } = useValidatedForm({
    schema: createDoseSchema(time.today, locale),
    initialValues: getInitialDoseValues(dose, time, locale),
    async onSubmit(mark: DoseMark) {
      const result = await dispatch(markDose(reference, mark));
      onClose();
      reportResult(reference, mark, result);
    },
  });

  function unmarkDose(): void {
    onClose();
    applyMark(reference, null);
  }

  const footer = isConfirmingDiscard ? (
    <>
      <Banner tone="error" message="What you entered here hasn’t been saved. Discard it?" />
      <FieldRow>
        <Button variant="destructive" label="Discard" onPress={onClose} />
        <Button
          variant="tonal"
          label="Keep editing"
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </FieldRow>
    </>
  ) : (
    <>
      {submitError !== null && <Banner tone="error" message={submitError} />}
      <FieldRow>
        {dose.log && <Button variant="tonal" label="Unmark" onPress={unmarkDose} />}
        <Button label="Save dose" onPress={submitForm} />
      </FieldRow>
    </>
  );

  return (
    <Sheet
      title={getRecordTitle(dose.entry, lookupIndex)}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={footer}
    >
      <Text color="textMuted">
        {joinParts(
          dose.records.pet.name,
          formatDayAndTime(dose.occurrenceStart, time.today, formatter),
        )}
      </Text>
      <DoseFields control={control} dose={dose} />
    </Sheet>
  );
}
