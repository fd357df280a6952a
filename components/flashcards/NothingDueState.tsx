import CheckCheck from 'lucide-react-native/icons/check-check';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';

type Props = {
  extraNewCount: number;
  /** Null when no card has a schedule. */
  daysUntilFirstDue: number | null;
  onStartExtraReview: () => void;
  onShowPacks: () => void;
};

export function NothingDueState({
  extraNewCount,
  daysUntilFirstDue,
  onStartExtraReview,
  onShowPacks,
}: Props): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const doneProps = { icon: CheckCheck, gradient: GRADIENTS.green, title: t('nothingDue.title') };
  const packsAction = { label: t('nothingDue.showPacks'), onPress: onShowPacks };

  if (extraNewCount > 0) {
    const label = t('moreNewCards', { count: extraNewCount });
    return (
      <StateView
        {...doneProps}
        message={t('nothingDue.limitReached')}
        action={{ label, icon: Plus, onPress: onStartExtraReview }}
      />
    );
  }

  if (daysUntilFirstDue === null) {
    return (
      <StateView
        icon={Layers}
        title={t('today.notStarted.title')}
        message={t('today.notStarted.message')}
        action={packsAction}
      />
    );
  }

  const message =
    daysUntilFirstDue === 1
      ? t('nothingDue.nextTomorrow')
      : t('nothingDue.nextLater', { days: t('common:dayCount', { count: daysUntilFirstDue }) });
  return <StateView {...doneProps} message={message} action={packsAction} />;
}
