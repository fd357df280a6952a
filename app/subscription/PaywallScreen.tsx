import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { getExpiryReason } from '@/domain/subscription/entitlement';
import { useEntitlement } from '@/hooks/subscription/useEntitlement';
import { usePurchaseFlow } from '@/hooks/subscription/usePurchaseFlow';
import { unlockedAction } from '@/store/subscription/unlockedAction';

import { ActiveSubscription } from './ActiveSubscription';
import { PremiumOffer } from './PremiumOffer';

export function PaywallScreen({ navigation, route }: StackScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation('subscription');
  const { actionId, argument } = route.params ?? {};
  const { entitlement, isPremium, isLoading } = useEntitlement({ staleTimeMs: 0 });
  const flow = usePurchaseFlow();
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />;

  useEffect(() => {
    unlockedAction.setValue(isPremium && actionId ? { id: actionId, argument } : undefined);
  }, [isPremium, actionId, argument]);

  if (isLoading) {
    return (
      <Screen header={header}>
        <Skeleton layout="card" />
      </Screen>
    );
  }
  if (!entitlement || !isPremium) {
    const expiryReason = entitlement && getExpiryReason(entitlement);
    return <PremiumOffer header={header} flow={flow} expiryReason={expiryReason} />;
  }
  if (!actionId && !flow.hasStarted) {
    return <ActiveSubscription header={header} entitlement={entitlement} />;
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('success.action')} onPress={navigation.goBack} />}
    >
      <StateView
        icon={Crown}
        badgeIcon={Check}
        title={t('success.title')}
        message={t('success.message')}
      />
    </Screen>
  );
}
