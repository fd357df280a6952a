import {
  type ComponentRef,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { SearchResults } from '@/components/search/SearchResults';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { ReviewCard } from '@/domain/flashcards/flashcardTypes';
import type { SearchDocument } from '@/domain/search/searchIndex';
import { useSearchIndex } from '@/hooks/search/useSearchIndex';

import { CardSheet } from './CardSheet';
import { MissingSubjectNotice } from './MissingSubjectNotice';

const MAX_QUERY_LENGTH = 200;

export function SearchScreen({ navigation }: StackScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const { data: index, isError, refetch } = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [openedCard, setOpenedCard] = useState<ReviewCard>();
  const inputRef = useRef<TextInput>(null);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [deferredQuery]);

  const clearQuery = useCallback((): void => {
    setQuery('');
    inputRef.current?.focus();
  }, []);

  const openDocument = useCallback(
    (document: SearchDocument): void => {
      Keyboard.dismiss();
      if (document.kind === 'card') setOpenedCard(document.card);
      else if (document.kind === 'work') navigation.navigate('Work', { workId: document.id });
      else navigation.navigate('Lesson', { lessonId: document.id });
    },
    [navigation],
  );

  function renderContent(): ReactElement {
    if (isError) return <ErrorState isAboveKeyboard onRetry={() => void refetch()} />;
    if (!index) return <Skeleton layout="list" />;
    return (
      <>
        <SearchResults
          entries={index.entries}
          query={deferredQuery}
          onOpen={openDocument}
          onClear={clearQuery}
        />
        <MissingSubjectNotice subjectIds={index.missingSubjectIds} />
      </>
    );
  }

  return (
    <Screen
      scrollViewProps={{ ref: scrollViewRef, onScrollBeginDrag: Keyboard.dismiss }}
      header={
        <>
          <ScreenHeader title={t('title')} onBack={navigation.goBack} />
          <SearchField
            ref={inputRef}
            autoFocus
            label={t('fieldLabel')}
            autoCapitalize="none"
            maxLength={MAX_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
            style={styles.input}
          />
        </>
      }
    >
      {renderContent()}
      {openedCard && <CardSheet card={openedCard} onClose={() => setOpenedCard(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET },
});
