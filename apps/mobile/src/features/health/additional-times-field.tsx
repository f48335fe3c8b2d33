import { isClockTime } from '@pet-records/domain/calendar/calendar-date';
import { suggestAdditionalTime } from '@pet-records/domain/treatments/daily-times';
import { MAX_ADDITIONAL_TIMES } from '@pet-records/domain/schemas/schedule-fields';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '../../shared/forms/date-time-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { Button, IconButton } from '../../ui/button';
import { HStack, layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import type { HealthValues } from './health-form';

export function AdditionalTimesField({
  control,
}: {
  control: FormControl<HealthValues>;
}): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'additionalTimes' });
  const [repeat, startTime, additionalTimes] = useWatch({
    control,
    name: ['repeat', 'time', 'additionalTimes'],
  });

  function addTime(): void {
    const times = [startTime, ...additionalTimes.map(({ time }) => time)].filter(isClockTime);
    append({ time: suggestAdditionalTime(times) });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <HStack key={id} gap="xs" style={styles.row}>
          <View style={layoutStyles.fill}>
            <TimeField
              control={control}
              name={`additionalTimes.${index}.time`}
              label={`Time ${index + 2}`}
            />
          </View>
          <IconButton
            icon={X}
            label={`Remove time ${index + 2}`}
            color="textMuted"
            onPress={() => remove(index)}
          />
        </HStack>
      ))}
      {repeat !== 'none' && fields.length < MAX_ADDITIONAL_TIMES && (
        <Button
          variant="text"
          icon={Plus}
          label="Add another time"
          onPress={addTime}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  addButton: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -SPACING.sm },
});
