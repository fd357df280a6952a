import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';

type Props = { icon: LucideIcon; message: string; onRetry: () => void; isRetrying?: boolean };

/** The "available online" state of a feature that needs a connection. */
export function OfflineState({ icon, message, onRetry, isRetrying }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={icon}
      badgeIcon={WifiOff}
      title={t('availableOnline')}
      message={message}
      action={{ label: t('retry'), icon: RefreshCw, onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
