import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import { formatNextDates } from '@pet-records/domain/care/schedule-text';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { selectLocalTime } from '../../store/care/care-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';

export function SchedulePreview({ schedule }: { schedule: Schedule }): ReactNode {
  const { now, today } = useAppSelector(selectLocalTime);
  const formatter = useFormatter();
  if (schedule.repeat !== 'none') {
    return (
      <Banner tone="info" icon={RepeatIcon} message={formatNextDates(schedule, now, formatter)} />
    );
  }
  if (!schedule.end || schedule.end <= today) return null;
  return (
    <Banner
      tone="info"
      message="Due only on the start date. Choose a repeat for a course of doses."
    />
  );
}
