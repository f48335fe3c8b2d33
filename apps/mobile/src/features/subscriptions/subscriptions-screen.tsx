import { FREE_PET_LIMIT } from '@pet-records/domain/billing/entitlement';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { type ReactNode, useEffect } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { checkEntitlement } from '../../store/entitlement/check-entitlement';
import { selectEntitlement } from '../../store/entitlement/entitlement-selectors';
import { appForegrounded } from '../../store/environment/track-environment';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectAvailablePetSlots } from '../../store/pets/pet-selectors';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { BenefitList } from './benefit-list';
import { PlanPicker } from './plan-picker';
import { StatusCard } from './status-card';
import { useBillingActions } from './use-billing-actions';

/** While the status is on screen, it is checked whether or not a check is due. */
function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const listener = { actionCreator: appForegrounded, effect: () => dispatch(checkEntitlement()) };
    void listener.effect();
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch]);
}

export function SubscriptionsScreen(): ReactNode {
  useEntitlementRefresh();
  const { formatMessage } = useFormatter();
  const actions = useBillingActions();
  const { plan, willRenew, pendingPayment } = useAppSelector(selectEntitlement);
  const isAtPetLimit = useAppSelector((state) => selectAvailablePetSlots(state) === 0);

  const footer = (
    <VStack>
      <Button
        variant={plan === 'none' ? 'text' : 'tonal'}
        label={formatMessage('subscriptions.manage')}
        onPress={actions.managePlan}
      />
      <Button
        variant="text"
        label={formatMessage('subscriptions.restore')}
        isBusy={actions.isRestoring}
        isDisabled={actions.isBuying}
        onPress={actions.restorePlan}
      />
    </VStack>
  );

  return (
    <Screen>
      <BackHeader title={formatMessage('subscriptions.title')} onBack={goBack} />
      <ScrollContent gap="md">
        {isAtPetLimit && (
          <Banner
            tone="info"
            message={formatMessage('subscriptions.petLimit', { limit: FREE_PET_LIMIT })}
          />
        )}
        <StatusCard />
        <BenefitList />
        {!willRenew && pendingPayment === null ? (
          <PlanPicker actions={actions} footer={footer} />
        ) : (
          footer
        )}
      </ScrollContent>
    </Screen>
  );
}
