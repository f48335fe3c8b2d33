import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { RecordEditor } from '../../shared/records/record-editor';
import { FieldRow } from '../../ui/inputs/field-row';
import { RatingInput } from '../../ui/inputs/rating-input';
import { VStack } from '../../ui/layout';
import { RecentTypeChips } from './recent-type-chips';
import { trainingForm } from './training-form';

/** A score can be negative, and the decimal keypad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export function TrainingEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={trainingForm}>
      {({ control }) => (
        <>
          <VStack gap="xs">
            <TextField control={control} name="type" label="Type" placeholder="Recall, agility…" />
            <RecentTypeChips control={control} />
          </VStack>
          <DateField control={control} name="date" label="Date" />
          <Controller
            control={control}
            name="rating"
            render={({ field }) => (
              <RatingInput label="Rating" value={field.value} onChange={field.onChange} />
            )}
          />

          <TextField
            control={control}
            name="score"
            label="Score"
            keyboardType={SIGNED_KEYBOARD_TYPE}
          />
          <CostFields control={control} />
          <TextField control={control} name="comments" label="Comments" multiline />
        </>
      )}
    </RecordEditor>
  );
}
