import {
  type Entitlement,
  FREE_PET_LIMIT,
  isPaymentOverdue,
} from '@pet-records/domain/billing/entitlement';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import {
  selectEntitlement,
  selectIsSubscriber,
} from '../../store/entitlement/entitlement-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { selectFormatter } from '../../store/settings/settings';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Check } from '../../ui/icons';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PlanStatus {
  plan: Entitlement['plan'];
  badge?: 'active' | 'canceled' | 'expired' | 'overdue' | 'processing';
  detail: string;
}

function selectPlanStatus(state: RootState): PlanStatus {
  const { formatMessage } = selectFormatter(state);
  const entitlement = selectEntitlement(state);
  const { plan, expiresAt, active, willRenew } = entitlement;
  if (entitlement.pendingPayment === 'processing') {
    const detail = formatMessage(
      active ? 'subscriptions.status.renewalProcessing' : 'subscriptions.status.purchaseProcessing',
    );
    return { plan, badge: 'processing', detail };
  }
  if (plan === 'none' || expiresAt === null) {
    return {
      plan: 'none',
      detail: formatMessage('subscriptions.status.free', { limit: FREE_PET_LIMIT }),
    };
  }

  const date = selectInstantFormatter(state).formatDate(expiresAt);
  const formatDetail = (
    name: 'awaitingRenewal' | 'canceled' | 'ended' | 'overdue' | 'renews' | 'unverified',
  ): string => formatMessage(`subscriptions.status.${name}`, { date });
  if (selectIsSubscriber(state)) {
    if (Date.parse(expiresAt) <= state.environment.nowMs) {
      return { plan, badge: 'active', detail: formatDetail('awaitingRenewal') };
    }
    return willRenew
      ? { plan, badge: 'active', detail: formatDetail('renews') }
      : { plan, badge: 'canceled', detail: formatDetail('canceled') };
  }
  if (active) return { plan, badge: 'expired', detail: formatDetail('unverified') };
  return isPaymentOverdue(entitlement)
    ? { plan, badge: 'overdue', detail: formatDetail('overdue') }
    : { plan: 'none', detail: formatDetail('ended') };
}

export function StatusCard(): ReactNode {
  const { formatMessage } = useFormatter();
  const { plan, badge, detail } = useAppSelector(selectPlanStatus, shallowEqual);
  return (
    <Card>
      <VStack gap="xs">
        <Text variant="caption" color="textMuted">
          {formatMessage('subscriptions.yourPlan')}
        </Text>
        <HStack gap="sm" style={layoutStyles.wrap}>
          <Text variant="heading" headingLevel={2}>
            {formatMessage(`subscriptions.plan.${plan}`)}
          </Text>
          {badge && (
            <Badge
              tone={badge === 'active' ? 'info' : 'warning'}
              icon={badge === 'active' ? Check : undefined}
              message={formatMessage(`subscriptions.badge.${badge}`)}
            />
          )}
        </HStack>
        <Text color="textMuted">{detail}</Text>
      </VStack>
    </Card>
  );
}
