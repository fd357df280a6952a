import type { ChapterScore, ItemResults, SimulationAttempt } from './attemptSchemas';
import { BASE_POINTS, listPaperItems, type PaperItem, type PaperSection } from './paper';
import { type ItemScore, scoreItem } from './scoreItem';

export type PaperScore = {
  scaleScore: number;
  openPoints: number;
  pointsBySource: Record<ItemScore['source'], number>;
  /** The chapter with the most lost points comes first. */
  chapterScores: ChapterScore[];
};

export type FinalAttempt = SimulationAttempt & { scaleScore: number };

const POINTS_PER_GRADE = 10;

export function getGrade(scaleScore: number): number {
  return scaleScore / POINTS_PER_GRADE;
}

export function getLostPoints({ maxPoints, awardedPoints, openPoints }: ChapterScore): number {
  return maxPoints - awardedPoints - openPoints;
}

export function scorePaper(sections: PaperSection[], itemResults: ItemResults): PaperScore {
  const pointsBySource = { check: 0, self: 0, correction: 0 };
  const scoresByChapterId = new Map<string, ChapterScore>();
  let scaleScore = BASE_POINTS;
  let openPoints = 0;

  for (const item of listPaperItems(sections)) {
    const itemScore = scoreItem(item, itemResults[item.id]);
    scaleScore += itemScore.awardedPoints;
    openPoints += itemScore.openPoints;
    pointsBySource[itemScore.source] += itemScore.awardedPoints;

    const chapterScore = scoresByChapterId.get(item.chapterId);
    scoresByChapterId.set(item.chapterId, {
      chapterId: item.chapterId,
      awardedPoints: (chapterScore?.awardedPoints ?? 0) + itemScore.awardedPoints,
      openPoints: (chapterScore?.openPoints ?? 0) + itemScore.openPoints,
      maxPoints: (chapterScore?.maxPoints ?? 0) + item.points,
    });
  }

  const chapterScores = [...scoresByChapterId.values()].sort(
    (first, second) => getLostPoints(second) - getLostPoints(first),
  );
  return { scaleScore, openPoints, pointsBySource, chapterScores };
}

/** Returns the items that await assessment, in the paper's order. */
export function listOpenItems(sections: PaperSection[], itemResults: ItemResults): PaperItem[] {
  return listPaperItems(sections).filter(
    (item) => scoreItem(item, itemResults[item.id]).openPoints > 0,
  );
}

export function hasFinalScore(attempt: SimulationAttempt): attempt is FinalAttempt {
  return attempt.state === 'graded' && attempt.openPoints === 0;
}
