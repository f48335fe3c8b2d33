import type { ReportSection } from '@pet-records/domain/reports/create-report';
import type { ReactNode } from 'react';

import { SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import type { ValidatedForm } from '../../shared/forms/use-validated-form';
import { PetsInput } from '../../shared/pets/pets-input';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { resolvePetIds, selectReportPets } from './report-pets';
import {
  getDefaultDates,
  hasCustomDates,
  PERIOD_OPTIONS,
  type ReportRequest,
} from './report-request';
import { SectionPicker } from './section-picker';

export function ReportFields({
  form: { control, watch, setValue, clearErrors },
}: {
  form: ValidatedForm<ReportRequest, ReportRequest>;
}): ReactNode {
  const today = useAppSelector(selectToday);
  const pets = useAppSelector(selectReportPets);
  const request = watch();
  const petIds = resolvePetIds(request, pets);
  const isSitterSheet = request.section === 'sitterSheet';

  function changeSection(section: ReportSection): void {
    setValue('section', section);
    // A sitter sheet looks ahead and the other reports look back, so dates do not carry over.
    if (isSitterSheet === (section === 'sitterSheet')) return;
    const { startDate, endDate } = getDefaultDates(section, today);
    setValue('startDate', startDate);
    setValue('endDate', endDate);
    clearErrors();
  }

  return (
    <>
      <SectionPicker value={request.section} onChange={changeSection} />
      {isSitterSheet ? (
        <PetsInput label="Pets" petIds={petIds} onChange={(ids) => setValue('petIds', ids)} />
      ) : (
        <SelectInput
          label="Pet"
          options={pets.map(({ id, name, archivedOn }) => ({
            value: id,
            label: archivedOn === null ? name : `${name} (archived)`,
          }))}
          value={petIds[0] ?? ''}
          onChange={(id) => setValue('petIds', [id])}
        />
      )}
      {!isSitterSheet && (
        <SegmentedField control={control} name="period" label="Dates" options={PERIOD_OPTIONS} />
      )}
      {hasCustomDates(request) && (
        <FieldRow>
          <DateField control={control} name="startDate" label="First day" />
          <DateField control={control} name="endDate" label="Last day" />
        </FieldRow>
      )}
    </>
  );
}
