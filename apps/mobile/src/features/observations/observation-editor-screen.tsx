import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RecordEditor } from '../../shared/records/record-editor';
import type { RecordForm } from '../../shared/records/record-form';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import {
  getTimerId,
  getTiming,
  removeTimer,
  selectRunningTimer,
  selectTimers,
} from '../../store/observations/observation-timers';
import { createRecords } from '../../store/tables/row-thunks';
import { ObservationFields } from './observation-fields';
import {
  createObservationSchema,
  getObservationValues,
  type ObservationValues,
  toTimingValues,
} from './observation-form';

type RouteParameters = { petId: string; typeId?: string; timerId?: string };

export function ObservationEditorScreen(): ReactNode {
  const parameters = useLocalSearchParams<RouteParameters>();
  const store = useAppStore();
  const lookupIndex = useAppSelector(selectLookupIndex);
  const { now, nowMs, timeZone } = useAppSelector(selectLocalTime);
  const [timerId, setTimerId] = useState(() => {
    const runningTimer = selectRunningTimer(store.getState(), parameters.petId, parameters.typeId);
    return parameters.timerId ?? (runningTimer && getTimerId(runningTimer));
  });
  const timer = useAppSelector(selectTimers).find((candidate) => getTimerId(candidate) === timerId);

  const recordForm: RecordForm<'observations', ObservationValues> = {
    table: 'observations',
    getInitialValues: (context) => ({
      ...getObservationValues(
        { ...context, presetTypeId: timer?.typeId ?? context.presetTypeId },
        lookupIndex,
      ),
      ...(timer && toTimingValues(getTiming(timer, nowMs, timeZone))),
    }),
    createSchema: (context) => createObservationSchema(context, now),
    createRecords: (records) => async (dispatch) => {
      if (timer?.stoppedAt === null)
        throw new UserFacingError(createMessage('observations.timer.stopFirst'));
      await dispatch(createRecords('observations', records));
      if (timer) await dispatch(removeTimer(timer));
    },
  };

  return (
    <RecordEditor recordForm={recordForm}>
      {(form, _savedRecord, context) => (
        <ObservationFields
          form={form}
          context={context}
          timer={timer}
          onTimerStarted={(startedTimer) => setTimerId(getTimerId(startedTimer))}
        />
      )}
    </RecordEditor>
  );
}
