import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { ParsedProposition } from '@/domain/logic/parseProposition';
import { formatFormula } from '@/domain/logic/proposition';
import { formatSentence } from '@/domain/logic/sentence';

export function PropositionCard({ proposition, vocabulary }: ParsedProposition): ReactElement {
  const { t } = useTranslation('logic');
  return (
    <SummaryCard gradient={SUBJECT_THEMES.logic.cardGradient}>
      <Badge
        tone="onGradient"
        label={`${formatFormula(proposition)} · ${t(`types.${proposition.type}`)}`}
      />
      <AppText variant="heading" color="onPrimary">
        {formatSentence(proposition, vocabulary)}
      </AppText>
    </SummaryCard>
  );
}
