import { useTranslation } from 'react-i18next';

import type { SimulationSummary } from '@/domain/simulations/paper';

export function usePaperTitle({
  track,
  paperNumber,
}: Pick<SimulationSummary, 'track' | 'paperNumber'>): string {
  const { t } = useTranslation('simulations');
  return t('paperTitle', { paperNumber, track: t(`shortTracks.${track}`) });
}
