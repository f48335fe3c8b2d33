import type { Plan, Product, SubscriptionStatus } from '@pet-records/domain/api/billing';

export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (plan: Plan) => Promise<SubscriptionStatus>;
  restore: () => Promise<SubscriptionStatus>;
  openManagement: () => Promise<void>;
}
