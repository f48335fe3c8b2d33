import type { Product } from '@pet-records/domain/api/billing';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useFormatter } from '../../store/hooks';
import { listPlanOffers, type PlanOffer } from './plan-offers';

/** `offers` is `null` while loading, and empty if the products cannot be loaded. */
export function usePlanOffers(): { offers: PlanOffer[] | null; reloadOffers: () => void } {
  const { billing } = useServices();
  const { locale } = useFormatter().options;
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    if (products === null) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  const offers = useMemo(() => products && listPlanOffers(products, locale), [products, locale]);
  return { offers, reloadOffers: () => setProducts(null) };
}
