import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Question } from '@/domain/simulations/paperSchemas';

type Props = {
  question: Question;
  /** The statement that the parts of a problem share. */
  statement?: string;
  isBookmarked: boolean;
  onToggleBookmark: () => void;
  children: ReactNode;
};

export function QuestionCard({
  question,
  statement,
  isBookmarked,
  onToggleBookmark,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('itemTitle', { label: question.label })}
        </AppText>
        <Badge tone="warning" label={t('common:pointCount', { count: question.points })} />
        <Touchable
          role="checkbox"
          aria-checked={isBookmarked}
          aria-label={t('runner.bookmark')}
          onPress={onToggleBookmark}
          style={styles.bookmark}
        >
          <Bookmark
            size={22}
            color={isBookmarked ? colors.warningText : colors.textSecondary}
            fill={isBookmarked ? colors.accent : 'none'}
          />
        </Touchable>
      </View>
      {statement !== undefined && (
        <View style={styles.statement}>
          <Markdown source={statement} />
        </View>
      )}
      <Markdown source={question.prompt} />
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs },
  title: { flex: 1 },
  bookmark: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.sm },
  statement: { paddingBottom: SPACING.md, borderBottomColor: colors.border, borderBottomWidth: 1 },
}));
