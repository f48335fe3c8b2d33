import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { useAppSelector, useAppStore, useFormatter } from '../../store/hooks';
import { IconButton } from '../../ui/button';
import { CalendarPlus } from '../../ui/icons';
import { LargeHeader, Screen } from '../../ui/screen';
import { UpcomingList } from './upcoming-list';
import { selectUpcomingSections, type UpcomingSections } from './upcoming-selectors';

/** Keeps its last value while the screen is unfocused, so that saves elsewhere do not rebuild it. */
function useUpcomingSections(): UpcomingSections {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [preloadedSections] = useState(() => selectUpcomingSections(store.getState()));
  const sections = useAppSelector(
    (state) => (isFocused ? selectUpcomingSections(state) : null),
    (previous, next) => next === null || next === previous,
  );
  return sections ?? preloadedSections;
}

export function UpcomingScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const upcoming = useUpcomingSections();
  return (
    <Screen>
      <LargeHeader title={formatMessage('upcoming.title')}>
        <IconButton
          icon={CalendarPlus}
          label={formatMessage('upcoming.exportCalendar')}
          onPress={() => router.navigate('/settings/export')}
        />
      </LargeHeader>
      <DoseActionsProvider>
        <UpcomingList upcoming={upcoming} />
      </DoseActionsProvider>
    </Screen>
  );
}
