import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { StatRow } from '@/components/ui/StatRow';
import { checkSyllogism, SYLLOGISM_RULES } from '@/domain/logic/checkSyllogism';
import { isDistributed, type Proposition } from '@/domain/logic/proposition';
import { buildSyllogism, SYLLOGISM_LINES, type SyllogismForm } from '@/domain/logic/syllogism';

/** Returns a formula with distribution signs, such as `M+ a P−`. */
function formatDistribution(proposition: Proposition): string {
  return [proposition.subject, proposition.predicate]
    .map(({ symbol }) => symbol + (isDistributed(proposition, symbol) ? '+' : '−'))
    .join(` ${proposition.type.toLowerCase()} `);
}

export function RuleList({ form }: { form: SyllogismForm }): ReactElement {
  const { t } = useTranslation('logic');
  const syllogism = buildSyllogism(form);
  const { violatedRules } = checkSyllogism(form);

  return (
    <>
      <StatRow
        stats={SYLLOGISM_LINES.map((line) => ({
          value: formatDistribution(syllogism[line]),
          label: t(`syllogism.lines.${line}`),
        }))}
      />
      <AppText variant="caption" color="textSecondary">
        {t('syllogism.distributionLegend')}
      </AppText>
      {SYLLOGISM_RULES.map((rule, index) => {
        const statement = t(`rules.${rule}.statement`);
        return violatedRules.includes(rule) ? (
          <Notice
            key={rule}
            tone="error"
            icon={CircleX}
            title={t('syllogism.ruleViolated', { number: index + 1 })}
            message={`${statement} ${t(`rules.${rule}.violation`)}`}
          />
        ) : (
          <Notice
            key={rule}
            tone="success"
            icon={CircleCheck}
            title={t('syllogism.ruleMet', { number: index + 1 })}
            message={statement}
          />
        );
      })}
    </>
  );
}
