import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { RequestFailure } from '@/domain/corrections/requestFailure';

type Props = { title: string; failure: RequestFailure; children?: ReactNode };

/** Says why a paid request failed. */
export function FailureNotice({ title, failure, children }: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const isOffline = failure === 'offline';
  return (
    <View role="alert">
      <Notice
        tone={isOffline ? 'warning' : 'error'}
        icon={isOffline ? WifiOff : CircleAlert}
        title={title}
        message={t(`failures.${failure}`)}
      >
        {children}
      </Notice>
    </View>
  );
}
