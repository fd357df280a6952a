import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';

/** Shown when a link's id names nothing on this device. */
export function NotFoundState({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={SearchX}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('back'), onPress: onBack }}
    />
  );
}
