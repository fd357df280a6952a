import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StatRow } from '@/components/ui/StatRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { LIGHT_THEME, ThemeContext } from '@/components/ui/theme';
import type { ReviewPlan } from '@/domain/flashcards/reviewPlan';

type Props = {
  plan: ReviewPlan;
  onStart: () => void;
  onStartExtraReview: () => void;
  /** Undefined when no pack has an unreviewed card. */
  onOpenNextPack: (() => void) | undefined;
};

export function DailyReviewCard({
  plan,
  onStart,
  onStartExtraReview,
  onOpenNextPack,
}: Props): ReactElement {
  const { t } = useTranslation('flashcards');

  function getMainAction(): ComponentProps<typeof Button> | undefined {
    if (plan.status === 'due' || plan.status === 'onlyNew') {
      return { label: t(`today.${plan.status}.action`), icon: Play, onPress: onStart };
    }
    if (plan.extraNewCount > 0) {
      const label = t('moreNewCards', { count: plan.extraNewCount });
      return { label, icon: Plus, onPress: onStartExtraReview };
    }
    if (!onOpenNextPack) return undefined;
    return { label: t(`today.${plan.status}.action`), icon: Layers, onPress: onOpenNextPack };
  }

  const mainAction = getMainAction();
  return (
    <SummaryCard>
      <View>
        <AppText role="heading" variant="heading" color="onPrimary">
          {t(`today.${plan.status}.title`)}
        </AppText>
        <AppText color="onPrimaryMuted">{t(`today.${plan.status}.message`)}</AppText>
      </View>
      {plan.status !== 'notStarted' && (
        <StatRow
          isOnGradient
          stats={[
            { value: plan.dueCount, label: t('stats.due') },
            { value: plan.newCount, label: t('stats.new') },
            { value: plan.startedCount, label: t('stats.started') },
          ]}
        />
      )}
      {/* The gradient is the same in both themes, and only the light button stands out on it. */}
      <ThemeContext value={LIGHT_THEME}>
        {mainAction && <Button variant="secondary" {...mainAction} />}
      </ThemeContext>
    </SummaryCard>
  );
}
