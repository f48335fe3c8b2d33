import { roundToDecimals } from '@pet-records/domain/numbers/decimal';
import {
  DOSE_AMOUNT_DECIMAL_COUNT,
  supplyAmountSchema,
} from '@pet-records/domain/schemas/schedule-fields';
import { formatDoseInput, formatDoseUnit } from '@pet-records/domain/treatments/dose-amounts';
import { findPhaseAt } from '@pet-records/domain/treatments/phases';
import { getSupply, getSupplyUnit } from '@pet-records/domain/treatments/supply';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useAction } from '../../../shared/actions/use-action';
import { fromAmountText } from '../../../shared/forms/form-schemas';
import { FormSheet } from '../../../shared/forms/form-sheet';
import { useValidatedForm } from '../../../shared/forms/use-validated-form';
import { useAppDispatch, useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { countSupply } from '../../../store/treatments/count-supply';
import { AmountField } from '../prescription/amount-field';

interface SupplySheetProps {
  treatment: Treatment;
  onClose: () => void;
}

/** Counts the supply for the first time, or adds a refill to what is left. */
export function SupplySheet({ treatment, onClose }: SupplySheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { formatMessage, options } = formatter;
  const { runAction } = useAction();
  const time = useAppSelector(selectLocalTime);
  const supply = getSupply(treatment, time);
  const unit = getSupplyUnit(findPhaseAt(treatment.phases, time.now).prescription);
  const isRefill = supply !== null && !supply.needsRecount;

  async function saveCount(amount: number | null): Promise<void> {
    await dispatch(countSupply(treatment.entry, amount));
    onClose();
  }

  const form = useValidatedForm({
    schema: v.pipe(
      v.object({
        added: fromAmountText(v.nullable(supplyAmountSchema), options.locale),
        remaining: fromAmountText(supplyAmountSchema, options.locale),
      }),
      v.transform(({ added, remaining }) => ({
        remaining: roundToDecimals(remaining + (added ?? 0), DOSE_AMOUNT_DECIMAL_COUNT),
      })),
      // The sum can exceed the limit too.
      v.object({ remaining: supplyAmountSchema }),
    ),
    initialValues: {
      added: '',
      remaining: formatDoseInput(isRefill ? supply.value : null, options.locale),
    },
    onSubmit: ({ remaining }) => saveCount(remaining),
  });
  const fieldProps = {
    control: form.control,
    suffix: unit ? formatDoseUnit(unit, formatter) : formatMessage('treatments.supply.doses'),
  };
  const stopAction = {
    label: formatMessage('treatments.supply.stopTracking'),
    question: formatMessage('treatments.supply.stopQuestion'),
    onPress: () => runAction(() => saveCount(null)),
  };
  return (
    <FormSheet
      title={formatMessage(isRefill ? 'treatments.supply.refill' : 'treatments.supply.title')}
      form={form}
      saveLabel={formatMessage('treatments.supply.save')}
      secondaryAction={supply ? stopAction : undefined}
      onClose={onClose}
    >
      {isRefill && (
        <AmountField
          {...fieldProps}
          name="added"
          label={formatMessage('treatments.supply.added')}
        />
      )}
      <AmountField
        {...fieldProps}
        name="remaining"
        label={formatMessage(
          isRefill ? 'treatments.supply.remaining' : 'treatments.supply.inStock',
        )}
        hint={isRefill ? formatMessage('treatments.supply.remainingHint') : undefined}
      />
    </FormSheet>
  );
}
