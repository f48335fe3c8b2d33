import { PLAN_LABELS } from '@pet-records/domain/api/billing';
import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { FREE_PET_LIMIT } from '@pet-records/domain/entitlement';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { selectEntitlement } from '../../store/entitlement/check-entitlement';
import { useAppSelector } from '../../store/hooks';
import { selectIsSubscriber } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter } from '../../store/settings/settings';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface StatusText {
  planName: string;
  badge?: 'Active' | 'Cancelled' | 'Payment overdue' | 'Expired';
  detail: string;
}

function describeStatus(state: RootState): StatusText {
  const { plan, expiresAt, active, willRenew } = selectEntitlement(state);
  if (plan === 'none' || expiresAt === null) {
    return { planName: 'Free', detail: `Up to ${FREE_PET_LIMIT} pets, kept on this device.` };
  }
  const { nowMs, timeZone } = state.environment;
  const expiresAtMs = Date.parse(expiresAt);
  const date = selectFormatter(state).formatDate(
    getDatePart(toLocalDateTime(expiresAtMs, timeZone)),
  );
  const planName = PLAN_LABELS[plan];

  if (selectIsSubscriber(state)) {
    if (expiresAtMs <= nowMs) {
      return { planName, badge: 'Active', detail: `Paid until ${date}. Checking for a renewal.` };
    }
    return willRenew
      ? { planName, badge: 'Active', detail: `Renews on ${date}.` }
      : { planName, badge: 'Cancelled', detail: `Stays active until ${date}.` };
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
  const { planName, badge, detail } = useAppSelector(describeStatus, shallowEqual);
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
