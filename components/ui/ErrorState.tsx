import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';

type Props = { title?: string; message?: string; isAboveKeyboard?: boolean; onRetry: () => void };

export function ErrorState({ title, message, isAboveKeyboard, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      isAboveKeyboard={isAboveKeyboard}
      icon={TriangleAlert}
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      action={{ label: t('retry'), icon: RefreshCw, onPress: onRetry }}
    />
  );
}
