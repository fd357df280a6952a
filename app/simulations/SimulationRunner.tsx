import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MATH_CARET_CLEARANCE } from '@/components/exercises/math/MathAnswerField';
import { PassageButton } from '@/components/simulations/PassageButton';
import { QuestionCard } from '@/components/simulations/QuestionCard';
import { RunnerActions } from '@/components/simulations/RunnerActions';
import { HeaderBackdrop } from '@/components/ui/HeaderBackdrop';
import { Screen } from '@/components/ui/Screen';
import { listItemLocations } from '@/domain/simulations/itemLocations';
import type { PaperSection } from '@/domain/simulations/paper';
import type { Question } from '@/domain/simulations/paperSchemas';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectRecord } from '@/store/records/recordSelectors';
import type { RunningAttempt } from '@/store/simulations/attemptSelectors';
import { saveCurrentItem, toggleBookmark } from '@/store/simulations/sessions';

import { AnswerEditor } from './AnswerEditor';
import { RunnerNavigation, type RunnerSheet } from './RunnerNavigation';
import { RunnerStatus } from './RunnerStatus';

type Props = { attempt: RunningAttempt; questions: PaperSection<Question>[] };

export function SimulationRunner({ attempt, questions }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectRecord(state, 'simulationSessions', attempt.id));
  const [visibleSheet, setVisibleSheet] = useState<RunnerSheet>();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  const locations = listItemLocations(questions);
  const location = locations.find(({ item }) => item.id === session?.currentItemId) ?? locations[0];
  if (!location) throw new RangeError(`paperId ${attempt.paperId} has no items`);
  const { item: question, passage } = location;
  const nextQuestion = locations[locations.indexOf(location) + 1]?.item;
  const { track } = attempt;

  function openSheet(sheet: RunnerSheet): void {
    Keyboard.dismiss();
    setVisibleSheet(sheet);
  }

  function openItem(itemId: string): void {
    playSelectionHaptic();
    setVisibleSheet(undefined);
    dispatch(saveCurrentItem(attempt.id, itemId));
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      header={<RunnerStatus attempt={attempt} onOpenNavigator={() => openSheet('navigator')} />}
      headerBackdrop={<HeaderBackdrop overhang={0} />}
      caretClearance={question.answerFormat ? MATH_CARET_CLEARANCE : undefined}
      scrollViewProps={{ ref: scrollViewRef }}
      footer={
        <RunnerActions
          passageButton={
            passage !== undefined && (
              <PassageButton passage={passage} track={track} appearance="icon" />
            )
          }
          onSubmit={() => openSheet('submit')}
          onNext={nextQuestion && (() => openItem(nextQuestion.id))}
        />
      }
    >
      <RunnerNavigation
        attemptId={attempt.id}
        locations={locations}
        currentItemId={question.id}
        visibleSheet={visibleSheet}
        onSelect={openItem}
        onCloseSheet={() => setVisibleSheet(undefined)}
      />
      {track === 'ro' && passage !== undefined && (
        <PassageButton passage={passage} track={track} appearance="card" />
      )}
      <QuestionCard
        key={question.id}
        question={question}
        statement={track === 'ro' ? undefined : passage}
        isBookmarked={session?.bookmarkedItemIds.includes(question.id) ?? false}
        onToggleBookmark={() => dispatch(toggleBookmark(attempt.id, question.id))}
      >
        <AnswerEditor attempt={attempt} question={question} />
      </QuestionCard>
    </Screen>
  );
}
