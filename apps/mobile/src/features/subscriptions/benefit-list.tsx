import Cloud from 'lucide-react-native/icons/cloud';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

const BENEFITS = [
  { icon: PawPrint, text: 'Unlimited pets' },
  { icon: Cloud, text: 'Records and photos on every device' },
  { icon: ShieldCheck, text: 'A cloud copy if you lose your phone' },
];

export function BenefitList(): ReactNode {
  return (
    <VStack gap="sm" style={styles.list}>
      <Text variant="strong" headingLevel={2}>
        Every subscription includes
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <HStack key={text} gap="md">
          <Icon source={icon} color="primary" />
          <Text style={layoutStyles.fill}>{text}</Text>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACING.sm } });
