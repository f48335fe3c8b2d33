import {
  addDays,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import { listDailyTimes, listNextOccurrences } from '@pet-records/domain/calendar/recurrence';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { Course } from '@pet-records/domain/treatments/course';
import { formatOverdueSince } from '@pet-records/domain/treatments/dose-text';
import {
  countFromLastGiven,
  type LastGivenAnswer,
} from '@pet-records/domain/treatments/last-given';
import { isRepeating } from '@pet-records/domain/treatments/prescriptions';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { Banner } from '../../../ui/banner';
import { Repeat as RepeatIcon } from '../../../ui/icons';

const PREVIEW_DATE_COUNT = 3;
/** A longer course is not counted on every keystroke. */
const MAX_COUNTED_DOSES = 500;

interface CoursePreviewProps {
  course: Course;
  lastGiven?: LastGivenAnswer | null;
}

/** The first doses that would await a mark. They can be past if `lastGiven` is an answer. */
function listPendingDoses(
  { course, lastGiven }: CoursePreviewProps,
  now: LocalDateTime,
): LocalDateTime[] {
  const [first] = course;
  let schedules = course;
  let from = lastGiven === 'never' ? first.start : now;
  if (lastGiven && typeof lastGiven === 'object') {
    from = joinDateTime(addDays(lastGiven.date, 1), '00:00');
    if (course.length === 1)
      schedules = [{ ...first, ...countFromLastGiven(first, lastGiven.date) }];
  }
  return schedules.flatMap((schedule) =>
    listNextOccurrences(schedule, from, PREVIEW_DATE_COUNT * listDailyTimes(schedule).length),
  );
}

function describeCourse(
  props: CoursePreviewProps,
  { now, today }: LocalTime,
  formatter: Formatter,
): string[] {
  const { course, lastGiven } = props;
  const { formatMessage } = formatter;
  const formatDate = (start: string): string =>
    formatter.formatShortDate(getDatePart(start), today);
  if (lastGiven === 'unknown') return [formatMessage('schedule.lastDoseUnknown')];
  const pendingDoses = listPendingDoses(props, now);
  if (!pendingDoses[0]) return [formatMessage('treatments.preview.nothingDue')];

  const dates = [...new Set(pendingDoses.map(formatDate))].slice(0, PREVIEW_DATE_COUNT);
  const sentences = [
    pendingDoses[0] < now
      ? formatOverdueSince(pendingDoses[0], today, formatter)
      : formatMessage('treatments.preview.nextDates', { dates: joinParts(...dates) }),
    ...course
      .slice(1)
      .map(({ start }, index) =>
        formatMessage('treatments.preview.step', { number: index + 2, date: formatDate(start) }),
      ),
  ];
  if (lastGiven || course.some(({ end }) => end === null)) return sentences;
  const doses = course.flatMap((step) => listNextOccurrences(step, step.start, MAX_COUNTED_DOSES));
  const date = formatDate(doses.at(-1) ?? now);
  return doses.length < MAX_COUNTED_DOSES
    ? [...sentences, formatMessage('treatments.preview.total', { count: doses.length, date })]
    : sentences;
}

/** The first dates of a schedule that has no doses yet. */
export function CoursePreview(props: CoursePreviewProps): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const [first] = props.course;
  if (isRepeating(first)) {
    const message = describeCourse(props, time, formatter).join('\n');
    return <Banner tone="info" icon={RepeatIcon} message={message} />;
  }
  if (first.repeat === 'asNeeded' || !first.end || first.end <= time.today) return null;
  return <Banner tone="info" message={formatter.formatMessage('treatments.preview.startOnly')} />;
}
