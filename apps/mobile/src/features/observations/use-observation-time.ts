import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import {
  findPrecedingDose,
  formatPrecedingDose,
} from '@pet-records/domain/observations/preceding-dose';
import type { Observation } from '@pet-records/domain/tables/tables';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';

/** "Today, 5:10 PM · 9 h after Insulin". */
export function useObservationTime(observation: Observation): string {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const records = useAppSelector((state) => selectRecordsByPetId(state, observation.petId));
  const dose = records && findPrecedingDose(records, observation, time);
  return joinParts(
    formatDayAndTime(observation.start, time.today, formatter),
    dose && formatPrecedingDose(dose, lookupIndex, formatter),
  );
}
