import { type Course, getStepLength } from '@pet-records/domain/treatments/course';
import { formatDoseUnit } from '@pet-records/domain/treatments/dose-amounts';
import { isRepeating } from '@pet-records/domain/treatments/prescriptions';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { useFormatter } from '../../../store/hooks';
import { IconButton } from '../../../ui/button';
import { X } from '../../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { AddButton, AddButtonRow } from '../prescription/add-button';
import { AmountField } from '../prescription/amount-field';
import { DoseTimeFields } from '../prescription/dose-time-fields';
import { hasAnyAmount } from '../prescription/prescription-schema';
import { RepeatFields } from '../prescription/repeat-fields';
import type { HealthValues } from './health-form';

interface CourseFieldsProps {
  values: HealthValues;
  /** `undefined` while `values` are invalid. */
  course: Course | undefined;
}

/** The later steps and the supply of a new treatment, each on request. */
export function CourseFields({ values, course }: CourseFieldsProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const styles = useStyles();
  const { control, setValue } = useFormContext<HealthValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [showsSupply, setShowsSupply] = useState(false);
  const { steps, doseUnit } = values;
  const lastStep = steps.at(-1);
  if (!lastStep || lastStep.repeat === 'none') return null;

  const addStep = (): void => {
    // With steps, a length takes the place of the end date.
    if (course?.length === 1) setValue('steps.0.length', String(getStepLength(course[0]) ?? ''));
    append({ ...lastStep, length: '' }, { shouldFocus: false });
  };
  const removeStep = (stepIndex: number): void => {
    if (course?.length === 2) setValue('end', course[0].end);
    remove(stepIndex);
  };
  return (
    <>
      {fields.slice(1).map(({ id }, index) => {
        const stepIndex = index + 1;
        const number = stepIndex + 1;
        const title = formatMessage('treatments.steps.title', { number });
        return (
          <VStack key={id} gap="lg" role="group" aria-label={title}>
            <HStack style={styles.heading}>
              <Text variant="strong" headingLevel={2} style={layoutStyles.fill}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label={formatMessage('treatments.steps.remove', { number })}
                color="textMuted"
                onPress={() => removeStep(stepIndex)}
              />
            </HStack>
            <RepeatFields values={values} stepIndex={stepIndex} />
            <DoseTimeFields values={values} stepIndex={stepIndex} />
          </VStack>
        );
      })}
      <AddButtonRow>
        {isRepeating(lastStep) && <AddButton labelKey="treatments.steps.add" onPress={addStep} />}
        {!showsSupply && (
          <AddButton labelKey="treatments.supply.track" onPress={() => setShowsSupply(true)} />
        )}
      </AddButtonRow>
      {showsSupply && (
        <AmountField
          control={control}
          name="supplyAmount"
          label={formatMessage('treatments.supply.inStock')}
          suffix={
            doseUnit && hasAnyAmount(steps)
              ? formatDoseUnit(doseUnit, formatter)
              : formatMessage('treatments.supply.doses')
          }
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { borderTopWidth: 1, borderColor: colors.border, marginBottom: -SPACING.md },
}));
