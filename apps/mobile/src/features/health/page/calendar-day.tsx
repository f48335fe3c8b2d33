import {
  type CalendarDate,
  getDayOfMonth,
  getTimePart,
} from '@pet-records/domain/calendar/calendar-date';
import { joinParts } from '@pet-records/domain/formatting/text';
import type { DoseState } from '@pet-records/domain/treatments/dose-state';
import { type Dose, getDoseKey } from '@pet-records/domain/treatments/doses';
import type { ReactNode } from 'react';

import { useFormatter } from '../../../store/hooks';
import { Box } from '../../../ui/host/host-components';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { type DotShape, StateDot } from '../state-dot';

/** Beyond it, two digits outgrow a seventh of a small phone. */
export const MAX_CALENDAR_FONT_SCALE = 1.5;

const DOT_SHAPES: Record<DoseState, DotShape> = {
  done: 'filled',
  skipped: 'dash',
  upcoming: 'ring',
  untracked: 'muted',
  overdue: 'cross',
  unmarked: 'cross',
};

interface CalendarDayProps {
  date: CalendarDate;
  doses: readonly Dose[];
  isToday: boolean;
  onPress: () => void;
}

/** One dot per dose. The label says the same in words. */
export function CalendarDay({ date, doses, isToday, onPress }: CalendarDayProps): ReactNode {
  const { formatMessage, formatDateAs, formatList, formatTime } = useFormatter();
  const styles = useStyles();
  const style = [styles.day, isToday && styles.today];
  const number = (
    <Text
      variant={isToday ? 'label' : 'caption'}
      color={doses.length > 0 ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
    >
      {getDayOfMonth(date)}
    </Text>
  );
  if (doses.length === 0)
    return (
      <Box aria-hidden style={style}>
        {number}
      </Box>
    );

  const label = formatMessage('treatments.doses.day', {
    date: formatDateAs(date, 'weekdayMonthDay'),
    doses: formatList(
      doses.map(({ start, state }) =>
        joinParts(formatTime(getTimePart(start)), formatMessage(`schedule.state.${state}`)),
      ),
    ),
  });
  return (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {number}
      <Box style={styles.dots}>
        {doses.map((dose) => (
          <StateDot key={getDoseKey(dose)} shape={DOT_SHAPES[dose.state]} />
        ))}
      </Box>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  today: { backgroundColor: colors.primaryContainer },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 3, maxWidth: 36 },
}));
