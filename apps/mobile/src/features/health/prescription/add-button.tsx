import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../store/hooks';
import { Button } from '../../../ui/button';
import { Plus } from '../../../ui/icons';
import { HStack } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';

interface AddButtonProps {
  labelKey: PlainMessageKey;
  onPress: () => void;
}

/** Reveals an optional part of a form. It belongs in an `AddButtonRow`. */
export function AddButton({ labelKey, onPress }: AddButtonProps): ReactNode {
  const label = useFormatter().formatMessage(labelKey);
  return (
    <Button variant="text" icon={Plus} label={label} onPress={onPress} style={styles.button} />
  );
}

export function AddButtonRow({ children }: PropsWithChildren): ReactNode {
  return <HStack style={styles.row}>{children}</HStack>;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  row: { flexWrap: 'wrap', columnGap: SPACING.xl, marginVertical: -SPACING.sm },
});
