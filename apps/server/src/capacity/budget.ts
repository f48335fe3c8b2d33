import { ApiError } from '../http/api-error';

export interface BudgetLimits {
  /** What is counted, in the plural, for error messages. */
  resource: string;
  maxPerAccount: number;
  maxTotal: number;
}

/** An amount of one resource that the requests in progress on this instance share. */
interface Budget {
  getAvailableAmount(userId: string): number;
  /**
   * Returns the function that releases `amount`. Throws a 429 error past the account's limit, and a
   * 503 error past the instance's.
   */
  reserve(userId: string, amount: number): () => void;
}

const RETRY_OPTIONS = { retryAfterSeconds: 2 };

export function createBudget({ resource, maxPerAccount, maxTotal }: BudgetLimits): Budget {
  const amountsByUserId = new Map<string, number>();
  let totalAmount = 0;

  const getAccountAmount = (userId: string): number => amountsByUserId.get(userId) ?? 0;

  function addAmount(userId: string, amount: number): void {
    totalAmount += amount;
    const accountAmount = getAccountAmount(userId) + amount;
    if (accountAmount === 0) amountsByUserId.delete(userId);
    else amountsByUserId.set(userId, accountAmount);
  }

  return {
    getAvailableAmount: (userId) =>
      Math.min(maxPerAccount - getAccountAmount(userId), maxTotal - totalAmount),
    reserve(userId, amount) {
      if (getAccountAmount(userId) + amount > maxPerAccount) {
        const message = `An account can have at most ${maxPerAccount} ${resource} in progress.`;
        throw new ApiError('rate_limited', message, RETRY_OPTIONS);
      }
      if (totalAmount + amount > maxTotal) {
        const message = `The server can have at most ${maxTotal} ${resource} in progress.`;
        throw new ApiError('service_unavailable', message, RETRY_OPTIONS);
      }
      addAmount(userId, amount);
      return () => addAmount(userId, -amount);
    },
  };
}
