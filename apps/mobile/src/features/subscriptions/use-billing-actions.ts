import type { Plan } from '@pet-records/domain/api/billing';
import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { router } from 'expo-router';

import { ApiError, hasStatus } from '../../services/api-client';
import { PageBlockedError } from '../../services/billing';
import { type Action, useAction } from '../../shared/actions/use-action';
import { selectSession } from '../../store/account/account-selectors';
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
} from '../../store/entitlement/billing-thunks';
import { checkEntitlement } from '../../store/entitlement/check-entitlement';
import { selectEntitlement } from '../../store/entitlement/entitlement-selectors';
import { useAppStore, useFormatter } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';

export interface BillingActions {
  isBuying: boolean;
  isRestoring: boolean;
  buyPlan: (plan: Plan) => void;
  restorePlan: () => void;
  managePlan: () => void;
}

function getErrorKey(error: unknown): PlainMessageKey {
  if (error instanceof PageBlockedError) return 'subscriptions.error.pageBlocked';
  if (hasStatus(error, 401)) return 'subscriptions.error.signedOut';
  if (hasStatus(error, 409)) return 'subscriptions.error.alreadySubscribed';
  return error instanceof ApiError ? 'subscriptions.error.unreachable' : 'common.saveFailed';
}

/** Each action leads a signed-out user to sign-in, and reports its outcome in a toast. */
export function useBillingActions(): BillingActions {
  const store = useAppStore();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const buyAction = useAction();
  const restoreAction = useAction();

  function reportError(error: unknown): void {
    if (hasStatus(error, 409)) void store.dispatch(checkEntitlement());
    showToast({ message: formatMessage(getErrorKey(error)) });
  }

  function reportResult(resultKey: PlainMessageKey): void {
    const { active, pendingPayment } = selectEntitlement(store.getState());
    const isProcessing = !active && pendingPayment === 'processing';
    showToast({
      message: formatMessage(isProcessing ? 'subscriptions.status.purchaseProcessing' : resultKey),
    });
  }

  function runSignedIn(performAction: () => void): void {
    if (selectSession(store.getState())) performAction();
    else router.navigate('/sign-in');
  }

  function runBillingAction(
    { runAction }: Action,
    getResultKey: () => Promise<PlainMessageKey>,
  ): void {
    runSignedIn(() => runAction(() => getResultKey().then(reportResult, reportError)));
  }

  return {
    isBuying: buyAction.isRunning,
    isRestoring: restoreAction.isRunning,
    buyPlan: (plan) =>
      runBillingAction(buyAction, async () =>
        (await store.dispatch(purchasePlan(plan)))
          ? 'subscriptions.result.purchased'
          : 'subscriptions.result.notPurchased',
      ),
    restorePlan: () =>
      runBillingAction(restoreAction, async () =>
        (await store.dispatch(restorePurchases()))
          ? 'subscriptions.result.restored'
          : 'subscriptions.result.notRestored',
      ),
    // Never shown as running: the page can stay open for as long as the user likes.
    managePlan: () =>
      runSignedIn(() => void store.dispatch(manageSubscription()).catch(reportError)),
  };
}
