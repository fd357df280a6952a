import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoSection } from '@/components/account/InfoSection';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useGoBack } from '@/hooks/account/useGoBack';

const SECTIONS = [
  { id: 'device', icon: Smartphone },
  { id: 'account', icon: Cloud },
  { id: 'simulations', icon: Timer },
  { id: 'premium', icon: Sparkles },
  { id: 'competition', icon: Trophy },
  { id: 'reports', icon: Flag },
  { id: 'reminders', icon: Bell },
  { id: 'control', icon: ShieldCheck },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('account');
  const goBack = useGoBack();

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} onBack={goBack} />}>
      <SummaryCard>
        <AppText role="heading" variant="heading" color="onPrimary">
          {t('privacy.heading')}
        </AppText>
        <AppText color="onPrimaryMuted">{t('privacy.summary')}</AppText>
      </SummaryCard>
      {SECTIONS.map(({ id, icon }) => (
        <InfoSection
          key={id}
          icon={icon}
          title={t(`privacy.${id}.title`)}
          body={t(`privacy.${id}.body`)}
        />
      ))}
    </Screen>
  );
}
