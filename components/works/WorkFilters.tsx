import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import type { WorkFilter } from '@/domain/works/filterWorks';
import { GENRES, MOVEMENTS } from '@/domain/works/workSchema';

const MAX_QUERY_LENGTH = 100;
const GENRE_OPTIONS = ['all', ...GENRES] as const;
const MOVEMENT_OPTIONS = ['all', ...MOVEMENTS] as const;

type Props = { filter: WorkFilter; onChange: (filter: WorkFilter) => void };

export function WorkFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation('works');

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        maxLength={MAX_QUERY_LENGTH}
      />
      <ChipGroup
        accessibilityLabel={t('list.genre')}
        options={GENRE_OPTIONS.map((value) => ({ value, label: t(`genres.${value}`) }))}
        selectedValue={filter.genre}
        onSelect={(genre) => onChange({ ...filter, genre })}
      />
      <ChipGroup
        accessibilityLabel={t('list.movement')}
        options={MOVEMENT_OPTIONS.map((value) => ({ value, label: t(`movements.${value}`) }))}
        selectedValue={filter.movement}
        onSelect={(movement) => onChange({ ...filter, movement })}
      />
    </>
  );
}
