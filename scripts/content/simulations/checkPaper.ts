import type { SimulationTrack } from '@/domain/simulations/paper';

import {
  checkLinkedExercises,
  COMMON_ROMANIAN_SYLLABUS,
  type Syllabus,
} from '../check/checkLinkedExercises';
import { type Failure, locateFailures } from '../failures';
import { checkEquals } from '../rules/countRules';
import type { LessonIndex } from '../source/lessonIndex';
import type { PaperSource } from './readPapers';
import { listStandaloneItems } from './standaloneItems';

type TrackRules = { syllabus: Syllabus; itemPoints: number[]; checkedItemCount: number };

const MATH_STRUCTURE = { itemPoints: Array<number>(18).fill(5), checkedItemCount: 12 };

const TRACK_RULES: Record<SimulationTrack, TrackRules> = {
  ro: {
    syllabus: COMMON_ROMANIAN_SYLLABUS,
    itemPoints: [6, 6, 6, 6, 6, 20, 10, 30],
    checkedItemCount: 0,
  },
  m1: { syllabus: { subjectId: 'mathematics', variants: ['m1'] }, ...MATH_STRUCTURE },
  m2: { syllabus: { subjectId: 'mathematics', variants: ['m2'] }, ...MATH_STRUCTURE },
};

/** Checks a paper's items, and that its points follow the official scale. */
export function checkPaper(paper: PaperSource, lessonIndex: LessonIndex): Failure[] {
  const { id, filePath, track } = paper;
  const rules = TRACK_RULES[track];
  const items = listStandaloneItems(paper);
  const checkedItems = items.filter(({ finalAnswer }) => finalAnswer !== undefined);

  return [
    ...checkLinkedExercises({ filePath, items }, rules.syllabus, lessonIndex),
    ...locateFailures({ filePath, itemId: id }, [
      ...checkEquals(
        'item points',
        items.map(({ points }) => points).join(' '),
        rules.itemPoints.join(' '),
      ),
      ...checkEquals(
        'count of items with a finalAnswer',
        checkedItems.length,
        rules.checkedItemCount,
      ),
    ]),
  ];
}
