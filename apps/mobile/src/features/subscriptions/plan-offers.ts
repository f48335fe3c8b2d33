import { type Plan, PLANS, type Product } from '@pet-records/domain/api/billing';
import { MONTH_COUNT_BY_PLAN } from '@pet-records/domain/billing/entitlement';

// The units of the provider's amounts. `Intl` knows only how many decimals are displayed, which is
// fewer for currencies such as ISK and RSD.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF';
const THREE_DECIMAL_CURRENCIES = 'BHD JOD KWD OMR TND';

/** A product with its prices formatted. */
export interface PlanOffer {
  plan: Plan;
  price: string;
  monthlyPrice: string;
  /** Compared with the monthly plan, rounded down. */
  savingPercent: number;
}

function toMajorUnits({ priceMinorUnits, currency }: Product): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return priceMinorUnits;
  return priceMinorUnits / (THREE_DECIMAL_CURRENCIES.includes(currency) ? 1000 : 100);
}

/** From the shortest plan to the longest. */
export function listPlanOffers(products: readonly Product[], locale: string): PlanOffer[] {
  const findProduct = (plan: Plan): Product | undefined =>
    products.find(({ productId }) => productId === plan);
  const monthlyProduct = findProduct('monthly');

  return PLANS.flatMap((plan) => {
    const product = findProduct(plan);
    if (!product) return [];
    const { currency } = product;
    const priceFormat = new Intl.NumberFormat(locale, { style: 'currency', currency });
    const monthlyAmount = toMajorUnits(product) / MONTH_COUNT_BY_PLAN[plan];
    const priceRatio =
      monthlyProduct?.currency === currency ? monthlyAmount / toMajorUnits(monthlyProduct) : 1;
    return {
      plan,
      price: priceFormat.format(toMajorUnits(product)),
      monthlyPrice: priceFormat.format(monthlyAmount),
      savingPercent: priceRatio < 1 ? Math.floor(100 - priceRatio * 100) : 0,
    };
  });
}
