import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/Markdown';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Rubric } from '@/domain/exercises/rubricSchema';
import type { ClaimedPoints } from '@/domain/exercises/selfAssessment';

import { PointsBadge } from './PointsBadge';

type Props = { rubric: Rubric; requirementPoints: ClaimedPoints };

/** The scale of an item whose points the student cannot change. */
export function RubricScores({ rubric, requirementPoints }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  return (
    <>
      <SectionHeader title={t('review.rubric')} />
      {rubric.map(({ requirement, maxPoints }, index) => (
        <Card key={index}>
          <Markdown source={requirement} variant="body" />
          <PointsBadge awardedPoints={requirementPoints[index] ?? 0} maxPoints={maxPoints} />
        </Card>
      ))}
    </>
  );
}
