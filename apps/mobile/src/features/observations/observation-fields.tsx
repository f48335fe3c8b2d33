import type { Observation } from '@pet-records/domain/tables/tables';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useAction } from '../../shared/actions/use-action';
import { DateField, TimeField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { useAppSelector, useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import {
  getTiming,
  type ObservationTimer,
  startTimer,
} from '../../store/observations/observation-timers';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip';
import { Plus, Timer } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import {
  type ObservationContext,
  type ObservationEditorForm,
  toTimingValues,
} from './observation-form';
import { TimerCard } from './timer-card';
import { getTypeDefaults, type TypeDefaults } from './type-defaults';
import { ValueFields } from './value-fields';

interface ObservationFieldsProps {
  form: ObservationEditorForm;
  context: ObservationContext;
  /** The timer whose result this editor saves. */
  timer: ObservationTimer | undefined;
  onTimerStarted: (timer: ObservationTimer) => void;
}

export function ObservationFields({
  form,
  context,
  timer,
  onTimerStarted,
}: ObservationFieldsProps): ReactNode {
  const { control, getValues, setValue } = form;
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const store = useAppStore();
  const { now, nowMs, timeZone } = useAppSelector(selectLocalTime);
  const typeId = useWatch({ control, name: 'typeId' });
  const [layout, setLayout] = useState(() => chooseLayout(true));
  const isNew = !context.savedRecord;
  const isRunning = timer?.stoppedAt === null;

  /** A field that holds input stays visible, whichever the type. */
  function chooseLayout(keepsUnit: boolean): TypeDefaults {
    const { typeId, value, unit, minutes, seconds } = getValues();
    const defaults = getTypeDefaults(typeId, context, selectLookupIndex(store.getState()));
    return {
      unit: keepsUnit ? unit : defaults.unit,
      showsValue: defaults.showsValue || value !== '',
      showsDuration: defaults.showsDuration || minutes + seconds !== '',
    };
  }

  function applyTypeDefaults(selectedTypeId: string | null): void {
    if (selectedTypeId === typeId) return;
    // Correcting the type of a saved reading must not relabel its number.
    const nextLayout = chooseLayout(!isNew && getValues('value') !== '');
    setValue('unit', nextLayout.unit);
    setLayout(nextLayout);
  }

  function setTiming(timing: Pick<Observation, 'start' | 'durationSec'>): void {
    const values = toTimingValues(timing);
    for (const name of ['date', 'time', 'minutes', 'seconds'] as const)
      setValue(name, values[name]);
  }

  return (
    <>
      <LookupField
        control={control}
        name="typeId"
        label={formatMessage('common.type')}
        kind="observationType"
        onSelect={applyTypeDefaults}
      />
      {layout.showsValue && <ValueFields form={form} initialUnit={layout.unit} autoFocus={isNew} />}
      {isNew && layout.showsDuration && !timer && (
        <Button
          icon={Timer}
          label={formatMessage('observations.timer.start')}
          onPress={() =>
            runAction(({ dispatch }) =>
              dispatch(startTimer(context.pet.id, typeId)).then(onTimerStarted),
            )
          }
        />
      )}
      {isRunning && (
        <TimerCard
          timer={timer}
          onStopped={(stoppedTimer) => setTiming(getTiming(stoppedTimer, nowMs, timeZone))}
          onDiscarded={() => setTiming({ start: now, durationSec: null })}
        />
      )}
      {!isRunning && layout.showsDuration && (
        <FieldRow>
          <TextField
            control={control}
            name="minutes"
            label={formatMessage('observations.editor.minutes')}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name="seconds"
            label={formatMessage('observations.editor.seconds')}
            inputMode="numeric"
          />
        </FieldRow>
      )}
      {!isRunning && (
        <FieldRow>
          <DateField control={control} name="date" label={formatMessage('common.date')} />
          <TimeField control={control} name="time" label={formatMessage('common.time')} />
        </FieldRow>
      )}
      <TextField control={control} name="notes" label={formatMessage('common.notes')} multiline />
      {typeId !== '' && !(layout.showsValue && layout.showsDuration) && (
        <ChipRow>
          {!layout.showsValue && (
            <Button
              variant="text"
              icon={Plus}
              label={formatMessage('observations.editor.addValue')}
              onPress={() => setLayout({ ...layout, showsValue: true })}
            />
          )}
          {!layout.showsDuration && (
            <Button
              variant="text"
              icon={Plus}
              label={formatMessage('observations.editor.addDuration')}
              onPress={() => setLayout({ ...layout, showsDuration: true })}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}
