import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { Cloud, PawPrint, ShieldCheck } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const BENEFITS = [
  { icon: PawPrint, textKey: 'subscriptions.benefits.pets' },
  { icon: Cloud, textKey: 'subscriptions.benefits.devices' },
  { icon: ShieldCheck, textKey: 'subscriptions.benefits.cloudCopy' },
] as const;

export function BenefitList(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <VStack gap="sm" style={styles.list}>
      <Text variant="strong" headingLevel={2}>
        {formatMessage('subscriptions.benefits.heading')}
      </Text>
      {BENEFITS.map(({ icon, textKey }) => (
        <HStack key={textKey} gap="md">
          <Icon source={icon} color="primary" />
          <Text style={layoutStyles.fill}>{formatMessage(textKey)}</Text>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACING.sm } });
