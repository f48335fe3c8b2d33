import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useAction } from '../../shared/actions/use-action';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import {
  countElapsedSeconds,
  getTimerId,
  getTiming,
  type ObservationTimer,
  removeTimer,
  selectTimers,
  stopTimer,
} from '../../store/observations/observation-timers';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { HStack, layoutStyles } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays/confirm';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { openTimerEditor } from './observation-routes';

/** Well under a second, so that the display skips none. */
const TICK_INTERVAL_MS = 250;

function ElapsedTime({ timer }: { timer: ObservationTimer }): ReactNode {
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(() => countElapsedSeconds(timer, clock.getEpochMs()));
  useEffect(() => {
    const interval = setInterval(
      () => setSeconds(countElapsedSeconds(timer, clock.getEpochMs())),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [clock, timer]);
  return (
    <Text variant="title" role="timer" style={useStyles().elapsedTime}>
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}

interface TimerCardProps {
  timer: ObservationTimer;
  /** Called once the timer has stopped, or when the user continues with a stopped one. */
  onStopped: (timer: ObservationTimer) => void;
  onDiscarded?: () => void;
}

export function TimerCard({ timer, onStopped, onDiscarded }: TimerCardProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { runAction } = useAction();
  const requestConfirmation = useConfirm();
  const { nowMs, today, timeZone } = useAppSelector(selectLocalTime);
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, timer.typeId));
  const startText = formatDayAndTime(getTiming(timer, nowMs, timeZone).start, today, formatter);
  const isRunning = timer.stoppedAt === null;

  function finishTimer(): void {
    runAction(async ({ dispatch }) =>
      onStopped(isRunning ? await dispatch(stopTimer(timer)) : timer),
    );
  }

  function discardTimer(): void {
    runAction(async ({ dispatch }) => {
      const isConfirmed = await requestConfirmation({
        title: formatMessage('observations.timer.discardTitle'),
        message: formatMessage('observations.timer.discardMessage'),
        confirmLabel: formatMessage('observations.timer.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await dispatch(removeTimer(timer));
      onDiscarded?.();
    });
  }

  return (
    <Card style={useStyles().card}>
      <Text variant="label" color="warning">
        {joinParts(
          typeLabel,
          startText,
          !isRunning && formatMessage('observations.timer.notSaved'),
        )}
      </Text>
      <HStack gap="lg" style={layoutStyles.wrap}>
        <ElapsedTime timer={timer} />
        <Button
          variant="text"
          label={formatMessage('observations.timer.discard')}
          onPress={discardTimer}
        />
        <Button
          label={formatMessage(isRunning ? 'observations.timer.stop' : 'observations.timer.review')}
          onPress={finishTimer}
        />
      </HStack>
    </Card>
  );
}

/** The pet's running and unsaved timers. Stopping one opens the editor with its result. */
export function PetTimers({ petId }: { petId: string }): ReactNode {
  return useAppSelector(selectTimers)
    .filter((timer) => timer.petId === petId)
    .map((timer) => (
      <TimerCard key={getTimerId(timer)} timer={timer} onStopped={openTimerEditor} />
    ));
}

const useStyles = createStylesHook((colors) => ({
  card: { borderColor: colors.warning },
  elapsedTime: { flexGrow: 1, fontVariant: ['tabular-nums'] },
}));
