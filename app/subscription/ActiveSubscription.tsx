import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaywallQuestions } from '@/components/subscription/PaywallQuestions';
import { PlanCard } from '@/components/subscription/PlanCard';
import { useEntitlementText } from '@/components/subscription/useEntitlementText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showLinkFailure } from '@/components/ui/showLinkFailure';
import { STORES } from '@/constants/stores';
import type { Entitlement } from '@/domain/subscription/entitlement';

type Props = { header: ReactNode; entitlement: Entitlement };

export function ActiveSubscription({ header, entitlement }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const caption = useEntitlementText(entitlement, true);
  const store = entitlement.storeId && STORES[entitlement.storeId];

  return (
    <Screen
      header={header}
      footer={
        store && (
          <Button
            label={t('manage', { storeName: store.name })}
            variant="secondary"
            trailingIcon={ExternalLink}
            onPress={() => void openURL(store.subscriptionsUrl).catch(showLinkFailure)}
          />
        )
      }
    >
      <PlanCard title={t('activeTitle')} caption={caption} />
      <PaywallQuestions />
    </Screen>
  );
}
