import type { TFunction } from 'i18next';

import type { RankedEntry } from '@/domain/competition/competitionContracts';

export function getEntryTexts(
  t: TFunction<'competition'>,
  entry: RankedEntry,
  isOwn: boolean,
): { name: string; score: string; accessibilityLabel: string } {
  const { rank, nickname } = entry;
  const name = isOwn ? t('ranking.ownName', { nickname }) : nickname;
  const score = t('pointCount', { ns: 'common', count: entry.score });
  return { name, score, accessibilityLabel: t('ranking.entry', { rank, name, score }) };
}
