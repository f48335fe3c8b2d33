import type { Plan } from '@pet-records/domain/api/billing';
import { router } from 'expo-router';

import { useExclusiveAction } from '../../shared/actions/use-exclusive-action';
import { WRITE_ERROR_MESSAGE } from '../../shared/actions/use-run-command';
import { ApiError, hasStatus } from '../../services/api-client';
import { PageBlockedError } from '../../services/billing';
import { selectSession } from '../../store/account/account-selectors';
import {
  manageSubscription,
  purchasePlan,
  restorePurchases,
} from '../../store/entitlement/billing-thunks';
import { checkEntitlement } from '../../store/entitlement/check-entitlement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';

export const UNREACHABLE_MESSAGE =
  'Subscriptions can’t be reached right now. Check your connection and try again.';

type ActionName = 'buy' | 'restore';

export interface BillingActions {
  runningAction: ActionName | null;
  buyPlan: (plan: Plan) => void;
  restorePlan: () => void;
  managePlan: () => void;
}

function describeError(error: unknown): string {
  if (error instanceof PageBlockedError) {
    return 'The page couldn’t open. Check that your browser allows pop-ups, then try again.';
  }
  if (hasStatus(error, 401)) return 'You’ve been signed out. Sign in and try again.';
  if (hasStatus(error, 409)) {
    return 'This account already has a subscription or a payment in progress, so you weren’t charged again.';
  }
  return error instanceof ApiError ? UNREACHABLE_MESSAGE : WRITE_ERROR_MESSAGE;
}

/** Each action leads a signed-out user to sign-in, and reports its outcome in a toast. */
export function useBillingActions(): BillingActions {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const session = useAppSelector(selectSession);
  const { runningAction, runAction } = useExclusiveAction<ActionName>(reportError);

  function reportError(error: unknown): void {
    if (hasStatus(error, 409)) void dispatch(checkEntitlement());
    showToast({ message: describeError(error) });
  }

  /** `performAction` resolves to the message to show. */
  function runBillingAction(name: ActionName, performAction: () => Promise<string>): void {
    if (session) runAction(name, async () => showToast({ message: await performAction() }));
    else router.navigate('/sign-in');
  }

  return {
    runningAction,
    buyPlan: (plan) =>
      runBillingAction('buy', async () =>
        (await dispatch(purchasePlan(plan)))
          ? 'Thank you! Unlimited pets and sync are on.'
          : 'The purchase wasn’t completed, and your plan hasn’t changed.',
      ),
    restorePlan: () =>
      runBillingAction('restore', async () =>
        (await dispatch(restorePurchases()))
          ? 'Your subscription is restored.'
          : 'This account has no active subscription.',
      ),
    // Never shown as running: the page can stay open for as long as the user likes.
    managePlan() {
      if (session) dispatch(manageSubscription()).catch(reportError);
      else router.navigate('/sign-in');
    },
  };
}
