import { LANGUAGE_OPTIONS } from '@pet-records/domain/messages/languages';
import type { ReportSection } from '@pet-records/domain/reports/report-sections';
import { type ReactNode, useState } from 'react';

import { CheckboxField, SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import type { ValidatedForm } from '../../shared/forms/use-validated-form';
import { PetsInput } from '../../shared/pets/pets-input';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { ObservationTypeInput } from './observation-type-input';
import { resolvePetIds, selectReportPets } from './report-pets';
import {
  getDefaultDates,
  hasCustomDates,
  hasPeriod,
  PERIODS,
  type ReportRequest,
} from './report-request';
import { SectionPicker } from './section-picker';

export function ReportFields({
  form: { control, watch, setValue, clearErrors },
}: {
  form: ValidatedForm<ReportRequest, ReportRequest>;
}): ReactNode {
  const { formatMessage, options } = useFormatter();
  const today = useAppSelector(selectToday);
  const pets = useAppSelector(selectReportPets);
  const request = watch();
  const { section } = request;
  const petIds = resolvePetIds(request, pets);
  const [petId = ''] = petIds;
  const isSitterSheet = section === 'sitterSheet';
  const [inactivePetIds, setInactivePetIds] = useState(isSitterSheet ? petIds : []);

  function changeSection(newSection: ReportSection): void {
    setValue('section', newSection);
    // A sitter sheet looks ahead and starts with every pet, so neither dates nor pets carry over.
    if (isSitterSheet === (newSection === 'sitterSheet')) return;
    const { startDate, endDate } = getDefaultDates(newSection, today);
    setValue('startDate', startDate);
    setValue('endDate', endDate);
    setValue('petIds', inactivePetIds);
    setInactivePetIds(request.petIds);
    clearErrors();
  }

  return (
    <>
      <SectionPicker value={section} onChange={changeSection} />
      {isSitterSheet ? (
        <PetsInput
          label={formatMessage('tables.pets.title')}
          petIds={petIds}
          onChange={(ids) => setValue('petIds', ids)}
        />
      ) : (
        <SelectInput
          label={formatMessage('tables.pets.noun')}
          options={pets.map(({ id, name, archivedOn }) => ({
            value: id,
            label: archivedOn === null ? name : formatMessage('reports.form.archivedPet', { name }),
          }))}
          value={petId}
          onChange={(id) => setValue('petIds', [id])}
        />
      )}
      {section === 'observations' && (
        <ObservationTypeInput
          petId={petId}
          typeId={request.typeId}
          onChange={(typeId) => setValue('typeId', typeId)}
        />
      )}
      {hasPeriod(section) && (
        <SegmentedField
          control={control}
          name="period"
          label={formatMessage('reports.form.period')}
          options={PERIODS.map((value) => ({
            value,
            label: formatMessage(
              value === 'custom' ? 'reports.form.customPeriod' : `costs.ranges.${value}`,
            ),
          }))}
        />
      )}
      {hasCustomDates(request) && (
        <FieldRow>
          <DateField
            control={control}
            name="startDate"
            label={formatMessage('reports.form.startDate')}
          />
          <DateField
            control={control}
            name="endDate"
            label={formatMessage('reports.form.endDate')}
          />
        </FieldRow>
      )}
      {section === 'health' && (
        <CheckboxField
          control={control}
          name="listsDoses"
          label={formatMessage('reports.form.listDoses')}
        />
      )}
      <SelectInput
        label={formatMessage('reports.form.language')}
        hint={request.language && formatMessage('reports.form.languageHint')}
        options={LANGUAGE_OPTIONS}
        value={request.language ?? options.catalog.language}
        onChange={(language) => setValue('language', language)}
      />
    </>
  );
}
