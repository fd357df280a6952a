import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateView } from '@/components/ui/StateView';
import { parseQuery, searchDocuments } from '@/domain/search/searchDocuments';
import {
  type IndexEntry,
  SEARCH_KINDS,
  type SearchDocument,
  type SearchKind,
} from '@/domain/search/searchIndex';

import { SearchResultCard } from './SearchResultCard';

const PAGE_SIZE = 15;

type Props = {
  entries: readonly IndexEntry[];
  query: string;
  onOpen: (document: SearchDocument) => void;
  onClear: () => void;
};

/** Memoized, so that a keystroke renders only the field until the deferred `query` follows. */
export const SearchResults = memo(function SearchResults({
  entries,
  query,
  onOpen,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation('search');
  const [selectedFilter, setSelectedFilter] = useState<SearchKind | 'all'>('all');
  const [paging, setPaging] = useState({ query, visibleCount: PAGE_SIZE });
  const words = useMemo(() => parseQuery(query), [query]);
  const documents = useMemo(() => searchDocuments(entries, words), [entries, words]);

  if (words.length === 0) {
    return (
      <StateView
        isAboveKeyboard
        icon={Search}
        title={t('start.title')}
        message={t('start.message')}
      />
    );
  }
  if (documents.length === 0) {
    return (
      <StateView
        isAboveKeyboard
        icon={SearchX}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), variant: 'secondary', onPress: onClear }}
      />
    );
  }

  const kinds = SEARCH_KINDS.filter((kind) => documents.some((document) => document.kind === kind));
  const filter = kinds.find((kind) => kind === selectedFilter) ?? 'all';
  const results = documents.filter(({ kind }) => filter === 'all' || kind === filter);
  const visibleCount = paging.query === query ? paging.visibleCount : PAGE_SIZE;

  return (
    <>
      {kinds.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('filters.label')}
          options={(['all', ...kinds] as const).map((value) => ({
            value,
            label: t(`filters.${value}`),
          }))}
          selectedValue={filter}
          onSelect={setSelectedFilter}
        />
      )}
      <SectionHeader title={t('resultCount', { count: results.length })} />
      {results.slice(0, visibleCount).map((document) => (
        <SearchResultCard
          key={`${document.kind}:${document.id}`}
          document={document}
          words={words}
          onPress={() => onOpen(document)}
        />
      ))}
      {results.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('showMore')}
          onPress={() => setPaging({ query, visibleCount: visibleCount + PAGE_SIZE })}
        />
      )}
    </>
  );
});
