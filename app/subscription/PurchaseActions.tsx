import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PremiumPrice } from '@/hooks/subscription/usePremiumPrice';
import type { PurchaseFlow } from '@/hooks/subscription/usePurchaseFlow';

type Props = { flow: PurchaseFlow; price: PremiumPrice; storeName: string };

export function PurchaseActions({ flow, price, storeName }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const { priceText } = price;

  if (flow.outcome === 'unverified') {
    return (
      <Button
        label={t('activate')}
        icon={RefreshCw}
        isLoading={flow.isVerifying}
        onPress={flow.retryVerification}
      />
    );
  }
  if (price.failure) {
    return (
      <Button
        label={t('retry')}
        icon={RefreshCw}
        isLoading={price.isFetching}
        onPress={price.refetch}
      />
    );
  }
  return (
    <>
      <Button
        label={priceText ? t('purchase') : t('loadingPrice')}
        isLoading={!priceText || flow.runningStep === 'purchase'}
        isDisabled={flow.runningStep === 'restore' || flow.outcome === 'pending'}
        onPress={flow.startPurchase}
      />
      {priceText !== undefined && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('renewalTerms', { priceText, storeName })}
        </AppText>
      )}
    </>
  );
}
