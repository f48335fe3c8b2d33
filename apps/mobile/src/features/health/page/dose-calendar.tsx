import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDatePart,
} from '@pet-records/domain/calendar/calendar-date';
import { formatDayHeading } from '@pet-records/domain/formatting/relative-time';
import { CALENDAR_DAY_COUNT, getCalendarStart } from '@pet-records/domain/treatments/dose-calendar';
import { formatDoseCounts } from '@pet-records/domain/treatments/dose-count-text';
import { countDoses } from '@pet-records/domain/treatments/dose-counts';
import { getDoseKey, listDoses } from '@pet-records/domain/treatments/doses';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { groupByKey } from '@pet-records/domain/utilities/group-by-key';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DoseActionsProvider } from '../../../shared/doses/dose-actions';
import { DoseRow } from '../../../shared/doses/dose-row';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Box } from '../../../ui/host/host-components';
import { ChevronLeft, ChevronRight } from '../../../ui/icons';
import { HStack, layoutStyles } from '../../../ui/layout';
import { Sheet } from '../../../ui/overlays/sheet';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens';
import { CalendarDay, MAX_CALENDAR_FONT_SCALE } from './calendar-day';
import { HistoryLink } from './history-link';

/** Seven touch targets, the card's border and the screen's margins. */
const MIN_INSET_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE + 2 * (1 + SPACING.xs + SPACING.lg);

/** Three weeks of doses with their counts. A day opens its doses. */
export function DoseCalendar({ treatment }: { treatment: Treatment }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatShortDate, formatDateAs, options } = formatter;
  const time = useAppSelector(selectLocalTime);
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const [chosenStartDate, setStartDate] = useState<CalendarDate>();
  const [openedDate, setOpenedDate] = useState<CalendarDate>();

  const startDate = chosenStartDate ?? getCalendarStart(treatment, time, options.firstWeekday);
  const endDate = addDays(startDate, CALENDAR_DAY_COUNT - 1);
  const dates = Array.from({ length: CALENDAR_DAY_COUNT }, (_value, index) =>
    addDays(startDate, index),
  );
  const doses = listDoses(treatment, { startDate, endDate }, time);
  const dosesByDate = groupByKey(doses, ({ start }) => getDatePart(start));
  const { summary, breakdown } = formatDoseCounts(countDoses(doses, time.now), formatter);
  const centeredStyle = [layoutStyles.fill, layoutStyles.centeredText];

  return (
    <Card style={isNarrow && styles.wideCard}>
      <HStack gap="sm" style={layoutStyles.wrap}>
        <Box style={styles.counts}>
          <Text variant="strong" headingLevel={2}>
            {summary}
          </Text>
          {breakdown !== '' && (
            <Text variant="caption" color="textMuted">
              {breakdown}
            </Text>
          )}
        </Box>
        <HistoryLink treatment={treatment} />
      </HStack>
      <Box style={styles.grid}>
        <HStack>
          <IconButton
            icon={ChevronLeft}
            color="textMuted"
            label={formatMessage('treatments.doses.earlierWeeks')}
            onPress={() => setStartDate(addDays(startDate, -CALENDAR_DAY_COUNT))}
          />
          <Text variant="label" color="textMuted" style={centeredStyle}>
            {formatMessage('time.range', {
              start: formatShortDate(startDate, time.today),
              end: formatShortDate(endDate, time.today),
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            color="textMuted"
            label={formatMessage('treatments.doses.laterWeeks')}
            onPress={() => setStartDate(addDays(startDate, CALENDAR_DAY_COUNT))}
          />
        </HStack>
        <HStack aria-hidden>
          {dates.slice(0, DAYS_PER_WEEK).map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
              style={centeredStyle}
            >
              {formatDateAs(date, 'narrowWeekday')}
            </Text>
          ))}
        </HStack>
        {splitIntoBatches(dates, DAYS_PER_WEEK).map((week) => (
          <Box key={week[0]} style={styles.week}>
            {week.map((date) => (
              <CalendarDay
                key={date}
                date={date}
                doses={dosesByDate.get(date) ?? []}
                isToday={date === time.today}
                onPress={() => setOpenedDate(date)}
              />
            ))}
          </Box>
        ))}
      </Box>
      {openedDate && (
        <Sheet
          title={formatDayHeading(openedDate, time.today, formatter)}
          onClose={() => setOpenedDate(undefined)}
        >
          <DoseActionsProvider>
            <Box>
              {dosesByDate.get(openedDate)?.map((dose) => (
                <DoseRow key={getDoseKey(dose)} dose={dose} />
              ))}
            </Box>
          </DoseActionsProvider>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: { marginHorizontal: -SPACING.lg },
  counts: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  grid: { marginHorizontal: -SPACING.md },
  week: { flexDirection: 'row' },
});
