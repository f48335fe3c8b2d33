import { UNBOUNDED_RANGE } from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import { formatPetAge, formatPetSex } from '../../pets/profile-text';
import type { PetRecords } from '../../tables/tables';
import type { IdentityBlock, ReportContext } from '../report-model';
import { listRowsInRange } from './common-blocks';

function formatPeriod({
  range: { startDate, endDate },
  formatter: { formatDate },
}: ReportContext): string {
  const hasEnd = endDate !== UNBOUNDED_RANGE.endDate;
  if (startDate === UNBOUNDED_RANGE.startDate) {
    return hasEnd ? `Until ${formatDate(endDate)}` : 'All time';
  }
  if (!hasEnd) return `From ${formatDate(startDate)}`;
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function createIdentityBlock(
  { pet, weights }: PetRecords,
  title: string,
  context: ReportContext,
): IdentityBlock {
  const { formatDate, formatWeight } = context.formatter;
  const [weight] = listRowsInRange(weights, UNBOUNDED_RANGE, ({ date }) => date);
  const facts = [
    {
      label: pet.birthDateEstimated ? 'Born (estimated)' : 'Born',
      value: pet.birthDate && formatDate(pet.birthDate),
    },
    { label: 'Microchip', value: pet.microchip },
    {
      label: 'Latest weight',
      value: weight && `${formatWeight(weight.valueKg)} on ${formatDate(weight.date)}`,
    },
  ];
  return {
    kind: 'identity',
    title,
    period: formatPeriod(context),
    name: pet.name,
    description: joinParts(
      getLookupLabel(context.lookupIndex, pet.speciesId),
      pet.breed,
      formatPetSex(pet),
      formatPetAge(pet, context.time.today),
    ),
    facts: facts.flatMap(({ label, value }) => (value ? [{ label, value }] : [])),
  };
}
