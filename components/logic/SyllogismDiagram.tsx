import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ColorToken } from '@/constants/theme';
import { formatFormula } from '@/domain/logic/proposition';
import type { Syllogism } from '@/domain/logic/syllogism';
import { buildVennSteps, VENN_CIRCLES, type VennStep } from '@/domain/logic/vennDiagram';

import { LINE_COLORS } from './lineColors';
import { getTermLabels } from './termLabels';
import { VennCanvas } from './VennCanvas';
import { getCircleCenter, getMarkPoint, getPoint, getRegionPath } from './vennGeometry';

const LABEL_DISTANCE = 128;

const CIRCLES = VENN_CIRCLES.map((circle) => ({
  label: circle,
  center: getCircleCenter(circle),
  labelPoint: getPoint(circle, LABEL_DISTANCE),
}));

function getStepColor(step: VennStep): ColorToken {
  return step.kind === 'assumeExistence' ? 'infoText' : LINE_COLORS[step.line];
}

/** The finished diagram, which the student can replay one step at a time. */
export function SyllogismDiagram({ syllogism }: { syllogism: Syllogism }): ReactElement {
  const { t } = useTranslation('logic');
  const steps = buildVennSteps(syllogism);
  const [visibleStepCount, setVisibleStepCount] = useState(steps.length);
  const visibleSteps = steps.slice(0, visibleStepCount);

  function getStepName(step: VennStep): string {
    return step.kind === 'assumeExistence'
      ? t('venn.exists', { term: step.circle })
      : formatFormula(syllogism[step.line]);
  }

  function describeStep(step: VennStep): string {
    if (step.kind === 'assumeExistence') return t('venn.assumeExistence', { term: step.circle });
    const premise = syllogism[step.line];
    const instruction = t(`venn.draw.${premise.type}`, getTermLabels(premise));
    return step.kind === 'mark' && step.regions.length > 1
      ? `${instruction} ${t('venn.undecided')}`
      : instruction;
  }

  const descriptions = visibleSteps.map(describeStep);
  return (
    <Card>
      <VennCanvas
        accessibilityLabel={t('venn.label', { description: descriptions.join(' ') })}
        viewBox="-125 -140 250 236"
        height={208}
        circles={CIRCLES}
        shadings={visibleSteps
          .filter(({ kind }) => kind === 'shade')
          .map((step) => ({
            path: step.regions.map(getRegionPath).join(''),
            color: getStepColor(step),
          }))}
        marks={visibleSteps
          .filter(({ kind }) => kind !== 'shade')
          .map((step) => ({
            point: getMarkPoint(step.regions),
            color: getStepColor(step),
            isCircled: step.kind === 'assumeExistence',
          }))}
      />
      <SegmentedControl
        accessibilityLabel={t('venn.steps')}
        options={steps.map((step, index) => ({
          value: index + 1,
          label: `${index + 1}. ${getStepName(step)}`,
        }))}
        selectedValue={visibleStepCount}
        onSelect={setVisibleStepCount}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {descriptions.at(-1)}
      </AppText>
    </Card>
  );
}
