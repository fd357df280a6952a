import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RubricAssessment } from '@/components/exercises/structured/RubricAssessment';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ClaimedPoints } from '@/domain/exercises/selfAssessment';
import type { ItemResult } from '@/domain/simulations/attemptSchemas';
import type { PaperItem } from '@/domain/simulations/paper';
import {
  getAttainableRubric,
  getClaimedPoints,
  getWordCount,
  hasWordThreshold,
  scoreItem,
} from '@/domain/simulations/scoreItem';

import { PaperWordCountField } from './PaperWordCountField';

type Props = {
  item: PaperItem;
  result: ItemResult;
  onPointsChange: (requirementPoints: ClaimedPoints) => void;
  onWordCountChange: (wordCount: number | null) => void;
};

/** Reveals the requirements one at a time. Those already scored stay editable. */
export function GuidedAssessment({
  item,
  result,
  onPointsChange,
  onWordCountChange,
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const { verdict, answer } = result;
  const rubric = getAttainableRubric(item, result);
  const wordCount = getWordCount(result);
  const claimedPoints = getClaimedPoints(item, result);
  const isWordCountDeclared = answer.isOnPaper && hasWordThreshold(rubric);

  const openIndex = scoreItem(item, result).requirementPoints.indexOf(null);
  const isComplete = openIndex === -1;
  const progress = { requirementNumber: openIndex + 1, requirementCount: rubric.length };

  return (
    <>
      <SectionHeader
        title={t('review.rubric')}
        caption={isComplete ? undefined : t('review.progress', progress)}
      />
      {(verdict === 'correct' || verdict === 'incorrect') && (
        <AppText color="textSecondary">{t(`review.hints.${verdict}`)}</AppText>
      )}
      {isWordCountDeclared && (
        <PaperWordCountField wordCount={wordCount} onChange={onWordCountChange} />
      )}
      {(!isWordCountDeclared || wordCount !== null) && (
        <RubricAssessment
          rubric={isComplete ? rubric : rubric.slice(0, openIndex + 1)}
          wordCount={wordCount ?? 0}
          claimedPoints={claimedPoints}
          onChange={(visiblePoints) =>
            onPointsChange([...visiblePoints, ...claimedPoints.slice(visiblePoints.length)])
          }
        />
      )}
    </>
  );
}
