import * as v from 'valibot';

import { MS_PER_DAY } from '../calendar/calendar-date';
import { instantSchema } from '../schemas/fields';

export const PLANS = ['monthly', 'sixMonthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const productListSchema = v.array(
  v.object({
    productId: v.picklist(PLANS),
    priceMinorUnits: v.pipe(v.number(), v.integer()),
    /** ISO 4217 code. */
    currency: v.string(),
  }),
);
export type Product = v.InferOutput<typeof productListSchema>[number];

/** How long after `expiresAt` a processing payment keeps access. A bank debit takes 14 business days. */
export const MAX_PAYMENT_PROCESSING_MS = 25 * MS_PER_DAY;

export const subscriptionStatusSchema = v.object({
  productId: v.nullable(v.picklist(PLANS)),
  expiresAt: v.nullable(instantSchema),
  active: v.boolean(),
  willRenew: v.boolean(),
  /** Absent unless a payment is due and has not arrived. */
  pendingPayment: v.optional(v.picklist(['processing', 'overdue'])),
});
export type SubscriptionStatus = v.InferOutput<typeof subscriptionStatusSchema>;

export const checkoutRequestSchema = v.object({ plan: v.picklist(PLANS) });

export const linkResponseSchema = v.object({ url: v.pipe(v.string(), v.regex(/^https?:\/\//)) });
