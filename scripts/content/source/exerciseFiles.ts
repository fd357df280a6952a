import type { Exercise } from '@/domain/exercises/exerciseSchema';

import { listStandaloneItems } from '../simulations/standaloneItems';
import type { ContentGroup, ContentSource } from './readContent';
import type { FigureSource, ListFile, SubjectSource } from './sourceTypes';

export type ExerciseFile = ListFile<Exercise> & {
  groupName: ContentGroup;
  figures: FigureSource[];
};

function addGroup(
  groupName: ContentGroup,
  files: ListFile<Exercise>[],
  figures: FigureSource[] = [],
): ExerciseFile[] {
  return files.map((file) => ({ ...file, groupName, figures }));
}

export function listChapterExerciseFiles({ id, chapters }: SubjectSource): ExerciseFile[] {
  const files = chapters.map((chapter) => chapter.exercises);
  const figures = chapters.flatMap((chapter) => chapter.figures);
  return addGroup(id, files, figures);
}

/** Returns the exercises of works, papers and the competition, by source file. */
export function listLinkedExerciseFiles({ works, papers, quizzes }: ContentSource): ExerciseFile[] {
  const workFiles = works.map((work) => work.exercises);
  const paperFiles = papers.map((paper) => ({
    filePath: paper.filePath,
    items: listStandaloneItems(paper),
  }));
  return [
    ...addGroup('works', workFiles),
    ...addGroup('simulations', paperFiles),
    ...addGroup('competition', quizzes),
  ];
}

export function listExerciseFiles(content: ContentSource): ExerciseFile[] {
  return [
    ...content.subjects.flatMap(listChapterExerciseFiles),
    ...listLinkedExerciseFiles(content),
  ];
}
