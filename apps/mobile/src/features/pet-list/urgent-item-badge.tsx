import type { Pet } from '@pet-records/domain/tables/tables';
import { describeUrgentItem, findMostUrgentItem } from '@pet-records/domain/upcoming/due-items';
import { type ReactNode, useMemo } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { Badge } from '../../ui/banner';
import { Calendar, CircleAlert, Clock } from '../../ui/icons';

const BADGE_PROPS_BY_URGENCY = {
  overdue: { tone: 'error', icon: CircleAlert },
  soon: { tone: 'warning', icon: Clock },
  later: { tone: 'neutral', icon: Calendar },
} as const;

/** Computed per mounted card, so that the list never reads the records of off-screen pets. */
export function UrgentItemBadge({ pet }: { pet: Pet }): ReactNode {
  const formatter = useFormatter();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const time = useAppSelector(selectLocalTime);
  const records = useAppSelector((state) => selectPetRecords(state, pet));
  const item = useMemo(() => findMostUrgentItem(records, time), [records, time]);
  if (!item) return null;
  const { title, timing, urgency } = describeUrgentItem(item, time.today, lookupIndex, formatter);
  return <Badge {...BADGE_PROPS_BY_URGENCY[urgency]} title={title} message={timing} />;
}
