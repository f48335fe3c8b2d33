import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Plus } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import { VStack } from '../../ui/layout';
import type { CostValues } from './cost-form';
import { TextField } from './text-fields';
import type { FormControl } from './use-field';

interface CostFieldsProps<Values extends CostValues> {
  control: FormControl<Values>;
  hint?: string;
}

/** A record's cost, and once it has one, on request the amount that was paid back. */
export function CostFields<Values extends CostValues>(props: CostFieldsProps<Values>): ReactNode {
  // `Control` is invariant in its values, so TypeScript cannot narrow it to a subset of them.
  const control = props.control as unknown as FormControl<CostValues>;
  const { formatMessage, options } = useFormatter();
  const [hadReimbursement] = useState(useWatch({ control, name: 'reimbursedAmount' }) !== '');
  const [isExpanded, setIsExpanded] = useState(hadReimbursement);
  const hasCost = useWatch({ control, name: 'cost' }) !== '';
  const inputProps = { control, prefix: options.currency, inputMode: 'decimal' } as const;
  return (
    <VStack>
      <FieldRow>
        <TextField
          {...inputProps}
          name="cost"
          label={formatMessage('common.cost')}
          hint={props.hint}
        />
        {isExpanded && (
          <TextField
            {...inputProps}
            name="reimbursedAmount"
            label={formatMessage('costs.reimbursed')}
            hint={formatMessage('costs.reimbursedHint')}
            autoFocus={!hadReimbursement}
          />
        )}
      </FieldRow>
      {hasCost && !isExpanded && (
        <Button
          variant="text"
          icon={Plus}
          label={formatMessage('costs.addReimbursement')}
          style={styles.button}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', maxWidth: '100%' } });
