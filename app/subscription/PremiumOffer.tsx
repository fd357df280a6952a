import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PaywallNotice } from '@/components/subscription/PaywallNotice';
import { PaywallQuestions } from '@/components/subscription/PaywallQuestions';
import { PlanCard } from '@/components/subscription/PlanCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showLinkFailure } from '@/components/ui/showLinkFailure';
import { STORES } from '@/constants/stores';
import type { ExpiryReason } from '@/domain/subscription/entitlement';
import { usePremiumPrice } from '@/hooks/subscription/usePremiumPrice';
import type { PurchaseFlow } from '@/hooks/subscription/usePurchaseFlow';

import { PurchaseActions } from './PurchaseActions';

type Props = { header: ReactNode; flow: PurchaseFlow; expiryReason: ExpiryReason | null };

export function PremiumOffer({ header, flow, expiryReason }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const price = usePremiumPrice();
  const store = price.storeId && STORES[price.storeId];
  const noticeKind = flow.outcome ?? price.failure ?? expiryReason;
  const restoreProps = {
    isLoading: flow.runningStep === 'restore',
    isDisabled: flow.runningStep === 'purchase',
    onPress: flow.startRestore,
  };

  useEffect(() => {
    if (noticeKind) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [noticeKind]);

  return (
    <Screen
      header={header}
      scrollViewProps={{ ref: scrollViewRef }}
      footer={
        store ? (
          <PurchaseActions flow={flow} price={price} storeName={store.name} />
        ) : (
          <Button label={t('alreadyPurchased')} {...restoreProps} />
        )
      }
    >
      {noticeKind && <PaywallNotice kind={noticeKind} />}
      {!store && <PaywallNotice kind="noStore" />}
      <PlanCard
        title={t('planName')}
        priceText={price.priceText}
        caption={price.priceText ? t('period') : t('monthlyPlan')}
      />
      {store && (
        <Button label={t('restore')} variant="secondary" size="compact" {...restoreProps} />
      )}
      <PaywallQuestions />
      <View style={styles.links}>
        {store && (
          <Button
            label={t('terms')}
            variant="text"
            size="compact"
            onPress={() => void openBrowserAsync(store.termsUrl).catch(showLinkFailure)}
          />
        )}
        <Button
          label={t('privacy')}
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
