import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export type EnlargedFormulaProps = { tex: string; svg: string; widthEm: number };

const EnlargedFormula = lazy(async () => ({
  default: (await import('./EnlargedFormula')).EnlargedFormula,
}));

/** Shows one formula full screen. Mount it to open it. */
export function FormulaViewer({
  onClose,
  ...formulaProps
}: EnlargedFormulaProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('markdown');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('viewer.title')}
      onRequestClose={onClose}
    >
      {/* The modal fills the display, whichever insets its parent has consumed. */}
      <SafeAreaProvider>
        <Screen
          isScrollable={false}
          width="grid"
          header={
            <ScreenHeader title={t('viewer.title')} subtitle={t('viewer.hint')} onBack={onClose} />
          }
        >
          <Suspense>
            <EnlargedFormula {...formulaProps} />
          </Suspense>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
