import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { SPACING } from '@/constants/theme';
import { highlightDocument } from '@/domain/search/excerpts';
import type { SearchDocument } from '@/domain/search/searchIndex';

import { HighlightedText } from './HighlightedText';

const ICON_SIZE = 24;

type Props = { document: SearchDocument; words: readonly string[]; onPress: () => void };

export function SearchResultCard({ document, words, onPress }: Props): ReactElement {
  const { t } = useTranslation('search');
  const { title, excerpt } = useMemo(() => highlightDocument(document, words), [document, words]);
  const { kind, subjectId, context } = document;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.source}>
        {subjectId ? (
          <SubjectIcon subjectId={subjectId} size={ICON_SIZE} />
        ) : (
          <IconTile icon={Layers} size={ICON_SIZE} />
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.context}>
          {`${t(`kinds.${kind}`)} · ${context}`}
        </AppText>
      </View>
      <HighlightedText variant="label" numberOfLines={3} segments={title} />
      <HighlightedText color="textSecondary" numberOfLines={3} segments={excerpt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  context: { flex: 1 },
});
