import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NicknameSheet } from '@/components/competition/NicknameSheet';
import { QuestionPager } from '@/components/competition/QuestionPager';
import { OptionButton } from '@/components/exercises/OptionButton';
import type { CompetitionQuestion } from '@/domain/competition/competitionContracts';
import { listUnansweredNumbers } from '@/domain/competition/quiz';
import type { FetchedWeek } from '@/hooks/competition/useCompetitionWeek';
import { useParticipation } from '@/hooks/competition/useParticipation';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectCompetitionDraft,
  submitCompetitionDraft,
  updateCompetitionDraft,
} from '@/store/competition/drafts';

import { QuizEndedState } from './QuizEndedState';

type Props = { week: FetchedWeek; onClose: () => void };

export function QuizPlayer({ week, onClose }: Props): ReactElement {
  const { weekId, questions } = week;
  const { t } = useTranslation('competition');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectCompetitionDraft(state, weekId));
  const { status } = useParticipation(week);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseOption(questionId: string, option: string): void {
    playSelectionHaptic();
    const answers = { ...draft.answers, [questionId]: option };
    dispatch(updateCompetitionDraft(weekId, { answers }));
  }

  function submitAnswers(): void {
    dispatch(submitCompetitionDraft(week));
    navigation.dispatch(StackActions.popTo('Competition'));
  }

  function renderOptions({ id, options }: CompetitionQuestion): ReactElement[] {
    return options.map((option, index) => (
      <OptionButton
        key={option}
        text={option}
        index={index}
        status={draft.answers[id] === option ? 'selected' : 'idle'}
        onPress={() => chooseOption(id, option)}
      />
    ));
  }

  if (status !== 'notStarted' && status !== 'inProgress') return <QuizEndedState status={status} />;
  return (
    <>
      <QuestionPager
        badgeLabel={t('title')}
        questions={questions}
        questionIndex={draft.questionIndex}
        finalAction={{ label: t('quiz.finish'), onPress: () => setIsSheetVisible(true) }}
        renderOptions={renderOptions}
        onIndexChange={(questionIndex) =>
          dispatch(updateCompetitionDraft(weekId, { questionIndex }))
        }
        onClose={onClose}
      />
      <NicknameSheet
        isVisible={isSheetVisible}
        nickname={draft.nickname}
        unansweredNumbers={listUnansweredNumbers(questions, draft.answers)}
        onNicknameChange={(nickname) => dispatch(updateCompetitionDraft(weekId, { nickname }))}
        onSubmit={submitAnswers}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
