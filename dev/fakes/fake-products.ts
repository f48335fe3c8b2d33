import { type Plan, PLANS, type Product } from '@pet-records/domain/api/billing';

export const PRICE_CENTS_BY_PLAN: Record<Plan, number> = {
  monthly: 299,
  sixMonthly: 1499,
  yearly: 2499,
};

export const FAKE_PRODUCTS: Product[] = PLANS.map((plan) => ({
  productId: plan,
  priceMinorUnits: PRICE_CENTS_BY_PLAN[plan],
  currency: 'USD',
}));
