import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateView } from '@/components/ui/StateView';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { searchCards } from '@/domain/flashcards/searchCards';
import type { CardRecord } from '@/domain/records/cardSchema';

import { CardRow } from './CardRow';

const MAX_QUERY_LENGTH = 200;

type Props = {
  cards: readonly CardRecord[];
  /** Hidden during a search. */
  header: ReactNode;
  onOpenCard: (cardId: string) => void;
};

/** A search field above a virtualized list of the matching cards. */
export function CardList({ cards, header, onOpenCard }: Props): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const listRef = useRef<FlashListRef<CardRecord>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(() => searchCards(cards, deferredQuery), [cards, deferredQuery]);
  // On the web, a covered screen has `display: none`. FlashList would measure each row as 0 high
  // and render all of them, so it is unmounted there and returns at the opened card.
  const isListMounted = useIsFocused() || Platform.OS !== 'web';
  const [openedIndex, setOpenedIndex] = useState(0);
  const restoredIndex = Math.min(openedIndex, matches.length - 1);

  function openCard(card: CardRecord, index: number): void {
    setOpenedIndex(index);
    onOpenCard(card.id);
  }

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          style={styles.searchInput}
        />
      </View>
      {isListMounted && (
        <FlashList
          initialScrollIndex={restoredIndex > 0 ? restoredIndex : undefined}
          onLoad={() => setOpenedIndex(0)}
          ref={listRef}
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardRow card={item} onPress={() => openCard(item, index)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {deferredQuery === '' && header}
              {matches.length > 0 && (
                <SectionHeader
                  title={t(deferredQuery === '' ? 'pack.allCards' : 'search.results')}
                  caption={t('common:cardCount', { count: matches.length })}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <StateView
              isAboveKeyboard
              icon={SearchX}
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={{
                label: t('search.clear'),
                variant: 'secondary',
                onPress: () => setQuery(''),
              }}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  searchInput: { minHeight: MIN_TOUCH_TARGET },
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
