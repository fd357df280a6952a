import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { QuestionPager } from '@/components/competition/QuestionPager';
import { SolutionOptions } from '@/components/competition/SolutionOptions';
import { useCompetitionWeek } from '@/hooks/competition/useCompetitionWeek';

import { WeekFallback } from './WeekFallback';

export function CompetitionSolutionsScreen({
  navigation,
}: StackScreenProps<'CompetitionSolutions'>): ReactElement {
  const { t } = useTranslation('competition');
  const query = useCompetitionWeek('previous');
  const [questionIndex, setQuestionIndex] = useState(0);

  if (!query.data) return <WeekFallback query={query} />;
  return (
    <QuestionPager
      badgeLabel={t('solutions.title')}
      questions={query.data.solutions}
      questionIndex={questionIndex}
      finalAction={{ label: t('solutions.finish'), onPress: navigation.goBack }}
      renderOptions={(solution) => <SolutionOptions solution={solution} />}
      onIndexChange={setQuestionIndex}
      onClose={navigation.goBack}
    />
  );
}
