import { pickLater } from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import { formatPetAge, formatPetSex } from '../../pets/profile-text';
import { sortRowsNewestFirst } from '../../records/sort-rows';
import type { PetRecords, Weight } from '../../tables/tables';
import type { IdentityBlock, ReportContext } from '../report-model';

function findLatestWeight(weights: readonly Weight[]): Weight | undefined {
  const latestDate = weights.reduce((latest, { date }) => pickLater(latest, date), '');
  const candidates = weights.filter(({ date }) => date === latestDate);
  return sortRowsNewestFirst(candidates, ({ date }) => date)[0];
}

export function createIdentityBlock(
  { pet, weights }: PetRecords,
  reportHeader: Pick<IdentityBlock, 'title' | 'period'>,
  { formatter, lookupIndex, time }: ReportContext,
): IdentityBlock {
  const { formatDate, formatMessage, formatWeight } = formatter;
  const weight = findLatestWeight(weights);
  const facts = [
    {
      label: formatMessage(
        pet.birthDateEstimated ? 'reports.identity.bornEstimated' : 'reports.identity.born',
      ),
      value: pet.birthDate && formatDate(pet.birthDate),
    },
    { label: formatMessage('reports.identity.microchip'), value: pet.microchip },
    {
      label: formatMessage('reports.identity.weight'),
      value:
        weight &&
        formatMessage('reports.identity.weightOnDate', {
          weight: formatWeight(weight.valueKg, pet.weightUnit),
          date: formatDate(weight.date),
        }),
    },
  ];
  return {
    kind: 'identity',
    ...reportHeader,
    name: pet.name,
    description: joinParts(
      getLookupLabel(lookupIndex, pet.speciesId),
      pet.breed,
      formatPetSex(pet, formatter),
      formatPetAge(pet, time.today, formatter),
    ),
    facts: facts.flatMap(({ label, value }) => (value ? [{ label, value }] : [])),
  };
}
