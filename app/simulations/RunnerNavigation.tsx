import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigatorSheet } from '@/components/simulations/NavigatorSheet';
import { SectionNavigator } from '@/components/simulations/SectionNavigator';
import { SubmitSheet } from '@/components/simulations/SubmitSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { ItemLocation } from '@/domain/simulations/itemLocations';
import type { Question } from '@/domain/simulations/paperSchemas';
import { useItemMarkers } from '@/hooks/simulations/useItemMarkers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { runInBackground } from '@/store/simulations/runInBackground';
import { submitAttempt } from '@/store/simulations/submitAttempt';

export type RunnerSheet = 'navigator' | 'submit';

type Props = {
  attemptId: string;
  locations: ItemLocation<Question>[];
  currentItemId: string;
  visibleSheet: RunnerSheet | undefined;
  onSelect: (itemId: string) => void;
  onCloseSheet: () => void;
};

/** The parts of the runner that show which items are answered. */
export function RunnerNavigation({
  attemptId,
  locations,
  visibleSheet,
  onCloseSheet,
  ...selectionProps
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const markers = useItemMarkers(attemptId, locations);
  const { dialogProps } = useDiscardGuard(true);

  return (
    <>
      <SectionNavigator {...selectionProps} markers={markers} />
      <NavigatorSheet
        {...selectionProps}
        isVisible={visibleSheet === 'navigator'}
        markers={markers}
        onLeave={() => {
          onCloseSheet();
          navigation.goBack();
        }}
        onClose={onCloseSheet}
      />
      <SubmitSheet
        isVisible={visibleSheet === 'submit'}
        markers={markers}
        onSubmit={() => dispatch(runInBackground(submitAttempt(attemptId)))}
        onClose={onCloseSheet}
      />
      <ConfirmDialog
        {...dialogProps}
        icon={Timer}
        title={t('runner.leaveTitle')}
        message={t('runner.leaveMessage')}
        confirmLabel={t('runner.leaveConfirm')}
        cancelLabel={t('runner.leaveCancel')}
      />
    </>
  );
}
