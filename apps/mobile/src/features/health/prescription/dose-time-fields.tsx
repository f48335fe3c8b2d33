import { isClockTime } from '@pet-records/domain/calendar/calendar-date';
import { MAX_ADDITIONAL_TIMES } from '@pet-records/domain/schemas/schedule-fields';
import { suggestAdditionalTime } from '@pet-records/domain/treatments/daily-times';
import { formatDoseUnit } from '@pet-records/domain/treatments/dose-amounts';
import { isRepeating } from '@pet-records/domain/treatments/prescriptions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useZoneSuffix } from '../../../shared/doses/use-zone-suffix';
import { TimeField } from '../../../shared/forms/date-time-fields';
import { useFormatter } from '../../../store/hooks';
import { IconButton } from '../../../ui/button';
import { X } from '../../../ui/icons';
import { layoutStyles } from '../../../ui/layout';
import { SPACING, TYPOGRAPHY } from '../../../ui/tokens';
import { useFontScale } from '../../../ui/use-font-scale';
import { AddButton, AddButtonRow } from './add-button';
import { AmountField } from './amount-field';
import type { PrescriptionValues } from './prescription-values';
import { UnitField } from './unit-field';

/** Less than that of a `FieldRow`, so that a time stays beside its amount on a small phone. */
const MIN_FIELD_WIDTH = 112;

interface DoseTimeFieldsProps {
  values: PrescriptionValues;
  stepIndex?: number;
  /** Omits the unit and the buttons that add fields. */
  isCompact?: boolean;
}

/** A step's times of day, each with its amount. `children` are further `AddButton`s. */
export function DoseTimeFields({
  values: { steps, showsAmounts, doseUnit },
  stepIndex = 0,
  isCompact = false,
  children,
}: PropsWithChildren<DoseTimeFieldsProps>): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const appendZone = useZoneSuffix();
  const fontScale = useFontScale();
  const { control, setValue } = useFormContext<PrescriptionValues>();
  const { fields, append, remove } = useFieldArray({ control, name: `steps.${stepIndex}.doses` });
  const step = steps[stepIndex];
  if (!step) return null;

  const addTime = (): void =>
    append(
      {
        time: suggestAdditionalTime(step.doses.map(({ time }) => time).filter(isClockTime)),
        amount: step.doses.at(-1)?.amount ?? '',
      },
      { shouldFocus: false },
    );

  /** Says whose time it is, if the device's clock shows another. */
  function formatZoneHint(time: string | undefined): string | undefined {
    const text = time && isClockTime(time) ? formatter.formatTime(time) : '';
    return text && appendZone(text) !== text ? appendZone(text) : undefined;
  }

  const rows = isRepeating(step) ? fields : fields.slice(0, 1);
  const hasTimes = step.repeat !== 'asNeeded';
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <>
      {(hasTimes || showsAmounts) &&
        rows.map(({ id }, index) => {
          const number = index + 1;
          return (
            <View key={id} style={styles.row}>
              <View style={[layoutStyles.fill, styles.fields]}>
                {hasTimes && (
                  <View style={cellStyle}>
                    <TimeField
                      control={control}
                      name={`steps.${stepIndex}.doses.${index}.time`}
                      hint={formatZoneHint(step.doses[index]?.time)}
                      label={
                        index === 0
                          ? formatMessage('common.time')
                          : formatMessage('treatments.form.numberedTime', { number })
                      }
                    />
                  </View>
                )}
                {showsAmounts && (
                  <View style={cellStyle}>
                    <AmountField
                      control={control}
                      name={`steps.${stepIndex}.doses.${index}.amount`}
                      label={
                        index === 0
                          ? formatMessage('treatments.form.amount')
                          : formatMessage('treatments.form.numberedAmount', { number })
                      }
                      placeholder={formatMessage('treatments.form.amountPlaceholder')}
                      suffix={doseUnit ? formatDoseUnit(doseUnit, formatter) : undefined}
                    />
                  </View>
                )}
              </View>
              {rows.length > 1 && (
                <View
                  style={[
                    styles.removeButton,
                    { paddingTop: TYPOGRAPHY.label.lineHeight * fontScale + SPACING.xs },
                  ]}
                >
                  <IconButton
                    icon={X}
                    label={formatMessage('treatments.form.removeTime', { number })}
                    color="textMuted"
                    onPress={() => remove(index)}
                  />
                </View>
              )}
            </View>
          );
        })}
      {!isCompact && showsAmounts && stepIndex === 0 && <UnitField />}
      <AddButtonRow>
        {!isCompact && isRepeating(step) && fields.length <= MAX_ADDITIONAL_TIMES && (
          <AddButton labelKey="treatments.form.addTime" onPress={addTime} />
        )}
        {!isCompact && !showsAmounts && stepIndex === 0 && (
          <AddButton
            labelKey="treatments.form.addAmount"
            onPress={() => setValue('showsAmounts', true)}
          />
        )}
        {children}
      </AddButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
  removeButton: { marginRight: -SPACING.md },
});
