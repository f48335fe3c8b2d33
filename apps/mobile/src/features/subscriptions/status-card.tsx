import { PLAN_LABELS } from '@pet-records/domain/api/billing';
import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import {
  selectEntitlement,
  selectIsSubscriber,
} from '../../store/entitlement/entitlement-selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface StatusText {
  planName: string;
  badge?: 'Active' | 'Canceled' | 'Payment overdue' | 'Expired';
  detail: string;
}

function selectStatusText(state: RootState): StatusText {
  const { plan, expiresAt, active, willRenew } = selectEntitlement(state);
  if (plan === 'none' || expiresAt === null) {
    return { planName: 'Free', detail: `Up to ${FREE_PET_LIMIT} pets, kept on this device.` };
  }
  const date = selectInstantFormatter(state).formatDate(expiresAt);
  const planName = PLAN_LABELS[plan];

  if (selectIsSubscriber(state)) {
    if (Date.parse(expiresAt) <= state.environment.nowMs) {
      return { planName, badge: 'Active', detail: `Paid until ${date}. Checking for a renewal.` };
    }
    return willRenew
      ? { planName, badge: 'Active', detail: `Renews on ${date}.` }
      : { planName, badge: 'Canceled', detail: `Stays active until ${date}.` };
  }
  if (active) {
    const detail = `Paid until ${date}. If it has renewed, go online and choose Restore.`;
    return { planName, badge: 'Expired', detail };
  }
  if (willRenew) {
    const detail = `Paid until ${date}. Update your payment method in Manage subscription.`;
    return { planName, badge: 'Payment overdue', detail };
  }
  const detail = `Your subscription ended on ${date}. You can still view and edit all your pets.`;
  return { planName: 'Free', detail };
}

export function StatusCard(): ReactNode {
  const { planName, badge, detail } = useAppSelector(selectStatusText, shallowEqual);
  return (
    <Card>
      <VStack gap="xs">
        <Text variant="caption" color="textMuted">
          Your plan
        </Text>
        <HStack gap="sm" style={layoutStyles.wrap}>
          <Text variant="heading" headingLevel={2}>
            {planName}
          </Text>
          {badge === 'Active' && <Badge tone="info" icon={Check} message={badge} />}
          {badge && badge !== 'Active' && <Badge tone="warning" message={badge} />}
        </HStack>
        <Text color="textMuted">{detail}</Text>
      </VStack>
    </Card>
  );
}
