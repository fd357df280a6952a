import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/Markdown';
import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';

type Props = { answerText: string; modelAnswer: string; figuresByPath?: Record<string, string> };

/** The student's answer, if any, and the model answer: stacked on a phone, side by side on a tablet. */
export const AnswerComparison = memo(function AnswerComparison({
  answerText,
  modelAnswer,
  figuresByPath,
}: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const modelNotice = (
    <Notice tone="primary" icon={BookOpenCheck} title={t('structured.modelAnswer')}>
      <Markdown source={modelAnswer} variant="body" figuresByPath={figuresByPath} />
    </Notice>
  );

  if (answerText === '') return modelNotice;
  return (
    <Grid>
      <Notice tone="neutral" icon={PenLine} title={t('yourAnswer')}>
        <AppText selectable>{answerText}</AppText>
      </Notice>
      {modelNotice}
    </Grid>
  );
});
