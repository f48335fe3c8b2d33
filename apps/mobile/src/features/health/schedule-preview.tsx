import { formatNextDates } from '@pet-records/domain/care/schedule-text';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormControl } from '../../shared/forms/use-field';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { selectLocalTime } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import type { HealthValues } from './health-form';
import { useScheduleParser } from './use-schedule-parser';

export function SchedulePreview({ control }: { control: FormControl<HealthValues> }): ReactNode {
  const { now, today } = useAppSelector(selectLocalTime);
  const pet = useRoutePet();
  const formatter = useFormatter();
  const parseSchedule = useScheduleParser();
  const schedule = parseSchedule(useWatch({ control }));
  if (!schedule || pet?.archivedOn) return null;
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
