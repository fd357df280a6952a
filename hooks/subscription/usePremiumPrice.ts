import { useQuery } from '@tanstack/react-query';

import { BackendError, getFailureReason } from '@/domain/backend/BackendError';
import { PREMIUM_PRODUCT_ID, type StoreId } from '@/domain/subscription/entitlement';
import { useServices } from '@/hooks/useServices';

export type PremiumPrice = {
  storeId: StoreId | null;
  priceText: string | undefined;
  failure: 'offline' | 'storeUnavailable' | undefined;
  isFetching: boolean;
  refetch: () => void;
};

export function usePremiumPrice(): PremiumPrice {
  const { billing, networkMonitor } = useServices();

  async function fetchPriceText(): Promise<string> {
    if (!networkMonitor.isOnline()) throw new BackendError('offline');
    const product = (await billing.getProducts()).find(({ id }) => id === PREMIUM_PRODUCT_ID);
    if (!product) throw new Error(`The store does not sell productId ${PREMIUM_PRODUCT_ID}`);
    return product.priceText;
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['premiumPrice', billing.storeId],
    queryFn: fetchPriceText,
    enabled: billing.storeId !== null,
    retry: false,
    refetchOnReconnect: true,
  });
  const failure = getFailureReason(error) === 'offline' ? 'offline' : 'storeUnavailable';

  return {
    storeId: billing.storeId,
    priceText: data,
    failure: error ? failure : undefined,
    isFetching,
    refetch: () => void refetch(),
  };
}
