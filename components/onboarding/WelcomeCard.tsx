import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { SPACING } from '@/constants/theme';

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <>
      <View style={styles.wordmark}>
        <AppLogo size={40} />
        <AppText variant="heading">{t('common:appName')}</AppText>
      </View>
      <SummaryCard>
        <AppText role="heading" variant="title" color="onPrimary">
          {t('welcome.title')}{' '}
          <AppText variant="title" color="accent">
            {t('welcome.titleAccent')}
          </AppText>
        </AppText>
        <AppText color="onPrimaryMuted">{t('welcome.message')}</AppText>
        <View style={styles.badges}>
          <Badge tone="onGradient" icon={WifiOff} label={t('welcome.offline')} />
          <Badge tone="onGradient" icon={UserRoundCheck} label={t('welcome.noAccount')} />
          <Badge tone="onGradient" icon={Ban} label={t('welcome.noAdvertising')} />
        </View>
      </SummaryCard>
    </>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
