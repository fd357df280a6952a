import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsWideLayout } from '@/components/ui/useIsWideLayout';
import { SPACING } from '@/constants/theme';
import type { PackOutline } from '@/domain/flashcards/flashcardTypes';
import type { PackProgress } from '@/domain/flashcards/packProgress';

import { PackCard } from './PackCard';

type Props = {
  header: ReactNode;
  sections: readonly { key: string; title: string; packs: readonly PackProgress[] }[];
  /** Shown in a section without packs. */
  emptySection: ReactNode;
  onOpenPack: (pack: PackOutline) => void;
};

function splitIntoRows(
  packs: readonly PackProgress[],
  columnCount: number,
): { key: string; packs: PackProgress[] }[] {
  return Array.from({ length: Math.ceil(packs.length / columnCount) }, (_, rowIndex) => {
    const rowPacks = packs.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return { key: rowPacks.map(({ pack }) => pack.id).join(), packs: rowPacks };
  });
}

/** A virtualized list of packs: one column on a phone, two on a tablet. */
export function PackList({ header, sections, emptySection, onOpenPack }: Props): ReactElement {
  const { t } = useTranslation('flashcards');
  const columnCount = useIsWideLayout() ? 2 : 1;

  return (
    <SectionList
      sections={sections.map((section) => ({
        ...section,
        data: splitIntoRows(section.packs, columnCount),
      }))}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.row}>
          <SectionHeader
            title={section.title}
            caption={
              section.packs.length > 0 ? t('packCount', { count: section.packs.length }) : undefined
            }
          />
        </View>
      )}
      renderSectionFooter={({ section }) =>
        section.packs.length === 0 ? <View style={styles.row}>{emptySection}</View> : null
      }
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <Grid>
            {row.packs.map((progress) => (
              <PackCard
                key={progress.pack.id}
                progress={progress}
                onPress={() => onOpenPack(progress.pack)}
              />
            ))}
          </Grid>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.lg },
  row: { paddingTop: SPACING.md },
});
