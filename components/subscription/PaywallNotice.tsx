import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

const APPEARANCES = {
  cancelled: { tone: 'info', icon: Info },
  failed: { tone: 'error', icon: CircleAlert },
  offline: { tone: 'info', icon: WifiOff },
  pending: { tone: 'info', icon: Hourglass },
  unverified: { tone: 'warning', icon: Hourglass },
  otherAccount: { tone: 'warning', icon: CircleAlert },
  noSubscription: { tone: 'info', icon: Info },
  storeUnavailable: { tone: 'error', icon: CircleAlert },
  expired: { tone: 'warning', icon: CalendarX },
  renewalUnknown: { tone: 'info', icon: Hourglass },
  noStore: { tone: 'primary', icon: Smartphone },
} as const;

export function PaywallNotice({ kind }: { kind: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <View role="alert" aria-live="polite">
      <Notice
        {...APPEARANCES[kind]}
        title={t(`notices.${kind}.title`)}
        message={t(`notices.${kind}.message`)}
      />
    </View>
  );
}
