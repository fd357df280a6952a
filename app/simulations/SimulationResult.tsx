import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SimulationCorrectionLink } from '@/app/corrections/SimulationCorrectionLink';
import { ItemResultRow } from '@/components/simulations/ItemResultRow';
import { ScoreSummary } from '@/components/simulations/ScoreSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeaderBackdrop } from '@/components/ui/HeaderBackdrop';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatDuration } from '@/domain/simulations/countdown';
import { listPaperItems, type PaperItem } from '@/domain/simulations/paper';
import { listOpenItems, scorePaper } from '@/domain/simulations/scorePaper';
import type { GradedAttempt } from '@/hooks/simulations/useAttempt';

import { ChapterResults } from './ChapterResults';

/** How far the dark header extends behind the score card, until that card scrolls away. */
const HEADER_OVERHANG = 72;

export function SimulationResult({ attempt, itemResults, solutions }: GradedAttempt): ReactElement {
  const { t } = useTranslation(['simulations', 'common']);
  const navigation = useNavigation();
  const [isScrolled, setIsScrolled] = useState(false);

  const items = listPaperItems(solutions);
  const score = scorePaper(solutions, itemResults);
  const [firstOpenItem] = listOpenItems(solutions, itemResults);
  const durationMs = (attempt.submittedAt ?? attempt.deadlineAt) - attempt.startedAt;

  function openItem(item: PaperItem | undefined): void {
    if (item) navigation.navigate('SimulationItem', { attemptId: attempt.id, itemId: item.id });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          isOnGradient
          title={t('result.title')}
          subtitle={`${t(`tracks.${attempt.track}`)} · ${formatDuration(durationMs)}`}
          onBack={navigation.goBack}
        />
      }
      headerBackdrop={<HeaderBackdrop overhang={isScrolled ? 0 : HEADER_OVERHANG} />}
      scrollViewProps={{
        onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADER_OVERHANG),
      }}
      footer={
        <Button
          label={t(firstOpenItem ? 'result.assess' : 'result.review')}
          onPress={() => openItem(firstOpenItem ?? items[0])}
        />
      }
    >
      <ScoreSummary score={score} />
      {score.openPoints > 0 && (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('result.openPoints', {
            points: t('common:pointCount', { count: score.openPoints }),
          })}
          message={t('result.openHint')}
        />
      )}
      <SimulationCorrectionLink items={items} itemResults={itemResults} onOpenItem={openItem} />
      <ChapterResults chapterScores={score.chapterScores} />
      <SectionHeader title={t('result.items')} />
      <Card>
        {items.map((item) => (
          <ItemResultRow
            key={item.id}
            item={item}
            result={itemResults[item.id]}
            onPress={() => openItem(item)}
          />
        ))}
      </Card>
    </Screen>
  );
}
