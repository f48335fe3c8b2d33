import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { formatDayHeading } from '@pet-records/domain/formatting/relative-time';
import {
  findAdjacentDates,
  type ObservationHistory,
} from '@pet-records/domain/observations/observation-history';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { Icon, type IconSource } from '../../ui/icon';
import { ChevronLeft, ChevronRight } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface DayPagerProps {
  history: ObservationHistory;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Steps through the days that have an observation. */
export function DayPager({ history, date, onChange }: DayPagerProps): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const adjacentDates = findAdjacentDates(history, date);

  function renderButton(direction: keyof typeof adjacentDates, icon: IconSource): ReactNode {
    const target = adjacentDates[direction];
    return (
      <Touchable
        aria-label={formatter.formatMessage(`observations.pager.${direction}`)}
        disabled={!target}
        onPress={() => onChange(target ?? date)}
        style={layoutStyles.row}
      >
        <Icon source={icon} color={target ? 'primary' : 'textMuted'} />
      </Touchable>
    );
  }

  return (
    <HStack>
      {renderButton('previousDate', ChevronLeft)}
      <Text
        variant="strong"
        headingLevel={2}
        style={[layoutStyles.fill, layoutStyles.centeredText]}
      >
        {formatDayHeading(date, today, formatter)}
      </Text>
      {renderButton('nextDate', ChevronRight)}
    </HStack>
  );
}
