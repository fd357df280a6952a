import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { DoubleTapGuard } from '@/components/exercises/DoubleTapGuard';
import { ImportFailure } from '@/components/flashcards/ImportFailure';
import { ImportIntro } from '@/components/flashcards/ImportIntro';
import { ImportPreview } from '@/components/flashcards/ImportPreview';
import { ImportProgress } from '@/components/flashcards/ImportProgress';
import { SkippedNotesNotice } from '@/components/flashcards/SkippedNotesNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { showToast } from '@/components/ui/toast';
import { useAnkiImport } from '@/hooks/flashcards/useAnkiImport';

export function AnkiImportScreen({ navigation }: StackScreenProps<'AnkiImport'>): ReactElement {
  const { t } = useTranslation(['ankiImport', 'common']);
  const { state, pickFile, savePack, cancelImport } = useAnkiImport((packId, count) => {
    showToast({ message: t('imported', { cards: t('common:cardCount', { count }) }) });
    navigation.replace('Pack', { packId });
  });

  function renderContent(): ReactElement {
    switch (state.step) {
      case 'idle':
        return <ImportIntro />;
      case 'reading':
      case 'saving':
        return <ImportProgress label={t(state.step)} progress={state.progress} />;
      case 'failed':
        return <ImportFailure reason={state.reason} />;
      case 'parsed':
        return (
          <StateView icon={FileSearch} title={t('noCards.title')} message={t('noCards.message')}>
            <SkippedNotesNotice ankiPackage={state.ankiPackage} />
          </StateView>
        );
    }
  }

  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />;
  const footer =
    'progress' in state ? (
      <Button variant="secondary" label={t('common:cancel')} onPress={cancelImport} />
    ) : (
      <Button
        icon={FolderOpen}
        label={t(state.step === 'idle' ? 'pickFile' : 'pickAnotherFile')}
        onPress={() => void pickFile()}
      />
    );

  return (
    <DoubleTapGuard stepKey={state.step}>
      {state.step === 'parsed' && state.ankiPackage.cards.length > 0 ? (
        <ImportPreview
          header={header}
          ankiPackage={state.ankiPackage}
          hasSaveFailed={state.hasSaveFailed}
          onSave={(ankiPackage) => void savePack(ankiPackage)}
        />
      ) : (
        <Screen header={header} footer={footer}>
          {renderContent()}
        </Screen>
      )}
    </DoubleTapGuard>
  );
}
