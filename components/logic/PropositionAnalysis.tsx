import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { StatRow } from '@/components/ui/StatRow';
import {
  describesOverlap,
  formatTerm,
  isDistributed,
  isUniversal,
  type Proposition,
} from '@/domain/logic/proposition';

import { getTermLabels } from './termLabels';
import { VennCanvas } from './VennCanvas';
import { RADIUS } from './vennGeometry';

const CENTER_X = 42;
const LABEL_X = 130;
const CROSSING_Y = Math.sqrt(RADIUS ** 2 - CENTER_X ** 2);
const ARC = `A${RADIUS} ${RADIUS} 0`;

const SUBJECT_ONLY_REGION = {
  path: `M0 ${-CROSSING_Y}${ARC} 1 0 0 ${CROSSING_Y}${ARC} 0 1 0 ${-CROSSING_Y}Z`,
  point: { x: -RADIUS, y: 0 },
};
const OVERLAP_REGION = {
  path: `M0 ${-CROSSING_Y}${ARC} 0 1 0 ${CROSSING_Y}${ARC} 0 1 0 ${-CROSSING_Y}Z`,
  point: { x: 0, y: 0 },
};

/** One proposition's Venn diagram and the distribution of its terms. */
export function PropositionAnalysis({ proposition }: { proposition: Proposition }): ReactElement {
  const { t } = useTranslation('logic');
  const { type, subject, predicate } = proposition;
  const labels = getTermLabels(proposition);
  const description = t(`venn.draw.${type}`, labels);
  const { path, point } = describesOverlap(type) ? OVERLAP_REGION : SUBJECT_ONLY_REGION;

  const distributionStats = [subject, predicate].map((term) =>
    isDistributed(proposition, term.symbol)
      ? {
          value: `${formatTerm(term)} +`,
          label: t('builder.distributed', { term: formatTerm(term) }),
        }
      : {
          value: `${formatTerm(term)} −`,
          label: t('builder.undistributed', { term: formatTerm(term) }),
        },
  );

  return (
    <Card>
      <VennCanvas
        accessibilityLabel={t('venn.label', { description })}
        viewBox="-150 -74 300 148"
        height={132}
        circles={[
          {
            label: labels.subject,
            center: { x: -CENTER_X, y: 0 },
            labelPoint: { x: -LABEL_X, y: 0 },
          },
          {
            label: labels.predicate,
            center: { x: CENTER_X, y: 0 },
            labelPoint: { x: LABEL_X, y: 0 },
          },
        ]}
        shadings={isUniversal(type) ? [{ path, color: 'primaryText' }] : []}
        marks={isUniversal(type) ? [] : [{ point, color: 'primaryText' }]}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {description}
      </AppText>
      <StatRow stats={distributionStats} />
    </Card>
  );
}
