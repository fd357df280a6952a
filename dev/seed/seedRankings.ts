import type { Firestore } from 'firebase-admin/firestore';

import { getCalendarWeek } from '@/domain/competition/weekCalendar';
import { getEntries } from '@/functions/src/competition/entries';

const SAMPLE_RANKINGS = [
  {
    weekOffset: 0,
    scoresByNickname: { Luceafărul: 9, Otilia: 8, 'Harap-Alb': 8, Vitoria: 6, 'Riga Crypto': 5 },
  },
  {
    weekOffset: -1,
    scoresByNickname: { Vitoria: 10, Moromete: 9, Luceafărul: 9, Enigel: 7, Otilia: 6 },
  },
];

/** Writes sample entries for this week and last week. Safe to repeat. */
export async function seedRankings(firestore: Firestore): Promise<void> {
  const batch = firestore.batch();
  for (const { weekOffset, scoresByNickname } of SAMPLE_RANKINGS) {
    const { weekId, startsAt } = getCalendarWeek(Date.now(), weekOffset);
    Object.entries(scoresByNickname).forEach(([nickname, score], index) => {
      const entry = { entryId: `sample-${index}`, nickname, score, submittedAt: startsAt + index };
      batch.set(getEntries(firestore, weekId).doc(entry.entryId), entry);
    });
  }
  await batch.commit();
}
