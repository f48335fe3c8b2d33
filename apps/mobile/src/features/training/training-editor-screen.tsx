import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { SuggestingTextField } from '../../shared/forms/suggesting-text-field';
import { TextField } from '../../shared/forms/text-fields';
import { RecordEditor } from '../../shared/records/record-editor';
import { useFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import { RatingInput } from '../../ui/inputs/rating-input';
import { trainingForm } from './training-form';

/** A score can be negative, and the decimal keypad has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export function TrainingEditorScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <RecordEditor recordForm={trainingForm}>
      {({ control }, _savedRecord, { pet }) => (
        <>
          <SuggestingTextField
            control={control}
            name="type"
            label={formatMessage('common.type')}
            placeholder={formatMessage('records.training.typePlaceholder')}
            selectEarlierTexts={(state) =>
              selectRecordsNewestFirst(state, 'trainingEntries', pet.id).map(({ type }) => type)
            }
          />
          <DateField control={control} name="date" label={formatMessage('common.date')} />
          <Controller
            control={control}
            name="rating"
            render={({ field }) => (
              <RatingInput
                label={formatMessage('records.training.rating')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />

          <TextField
            control={control}
            name="score"
            label={formatMessage('records.training.score')}
            keyboardType={SIGNED_KEYBOARD_TYPE}
          />
          <CostFields control={control} />
          <TextField
            control={control}
            name="comments"
            label={formatMessage('records.training.comments')}
            multiline
          />
        </>
      )}
    </RecordEditor>
  );
}
