import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CorrectionOffer } from '@/app/corrections/CorrectionOffer';
import { ReportButton } from '@/app/reports/ReportButton';
import { Markdown } from '@/components/markdown/Markdown';
import { GuidedAssessment } from '@/components/simulations/GuidedAssessment';
import { ItemSolution } from '@/components/simulations/ItemSolution';
import { PassageButton } from '@/components/simulations/PassageButton';
import { PointsBadge } from '@/components/simulations/PointsBadge';
import { RubricScores } from '@/components/simulations/RubricScores';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ClaimedPoints } from '@/domain/exercises/selfAssessment';
import { hasWriting } from '@/domain/simulations/answers';
import { findNextItem, type ItemLocation } from '@/domain/simulations/itemLocations';
import { listPaperItems, type PaperItem } from '@/domain/simulations/paper';
import { isAssessable, scoreItem } from '@/domain/simulations/scoreItem';
import { listOpenItems } from '@/domain/simulations/scorePaper';
import { playSelectionHaptic } from '@/hooks/haptics';
import type { GradedAttempt } from '@/hooks/simulations/useAttempt';
import { useAppDispatch } from '@/hooks/useStore';
import { assessItem } from '@/store/simulations/assessments';

type Props = GradedAttempt & {
  location: ItemLocation<PaperItem>;
  onOpenItem: (itemId: string) => void;
};

/** One graded item: its solution, and the self-assessment of its points. */
export function ItemReview({
  attempt,
  itemResults,
  solutions,
  location: { item, passage },
  onOpenItem,
}: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const isScrollPendingRef = useRef(false);

  const result = itemResults[item.id];
  const score = scoreItem(item, result);
  // An item that awaited assessment leads to the next such item, and any other to its successor.
  const [wasOpen] = useState(score.openPoints > 0);
  const nextItem = findNextItem(
    solutions,
    item.id,
    wasOpen ? listOpenItems(solutions, itemResults) : listPaperItems(solutions),
  );
  const nextLabel = t(wasOpen ? 'review.nextOpen' : 'runner.next');

  function leaveItem(): void {
    if (nextItem) onOpenItem(nextItem.id);
    else navigation.goBack();
  }

  function claimPoints(points: ClaimedPoints): void {
    playSelectionHaptic();
    isScrollPendingRef.current = true;
    dispatch(assessItem(attempt.id, item.id, { requirementPoints: [...points] }));
  }

  function scrollToNewRequirement(): void {
    if (isScrollPendingRef.current) scrollViewRef.current?.scrollToEnd();
    isScrollPendingRef.current = false;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('itemTitle', { label: item.label })}
          subtitle={t('paperName', { paperNumber: attempt.paperNumber })}
          trailing={<PointsBadge {...score} maxPoints={item.points} />}
          onBack={navigation.goBack}
        />
      }
      scrollViewProps={{ ref: scrollViewRef, onContentSizeChange: scrollToNewRequirement }}
      footer={
        score.openPoints > 0 ? (
          <ButtonRow>
            <Button variant="secondary" label={t('review.skip')} onPress={leaveItem} />
            <Button
              label={t('review.openRubric')}
              trailingIcon={ArrowDown}
              onPress={() => scrollViewRef.current?.scrollToEnd()}
            />
          </ButtonRow>
        ) : (
          <Button label={nextItem ? nextLabel : t('review.finish')} onPress={leaveItem} />
        )
      }
    >
      {passage !== undefined && attempt.track === 'ro' && (
        <PassageButton passage={passage} track={attempt.track} appearance="card" />
      )}
      <Card>
        {passage !== undefined && attempt.track !== 'ro' && <Markdown source={passage} />}
        <Markdown source={item.prompt} />
      </Card>
      {result && hasWriting(result.answer) && (
        <CorrectionOffer
          source={{ exerciseId: item.id, simulationAttemptId: attempt.id }}
          // A typed answer is graded as it was submitted.
          canAddPhotos={result.answer.isOnPaper}
          getAnswer={() => result.answer}
        />
      )}
      <ItemSolution item={item} result={result} />
      {result && isAssessable(result) && score.source !== 'correction' ? (
        <GuidedAssessment
          item={item}
          result={result}
          onPointsChange={claimPoints}
          onWordCountChange={(wordCount) =>
            dispatch(assessItem(attempt.id, item.id, { wordCount }))
          }
        />
      ) : (
        <RubricScores rubric={item.rubric} requirementPoints={score.requirementPoints} />
      )}
      <ReportButton contentType="simulationItem" contentId={item.id} />
    </Screen>
  );
}
