import type { Failure } from '../failures';
import { checkUniqueValues } from '../rules/uniquenessRules';
import { listExerciseFiles, listLinkedExerciseFiles } from '../source/exerciseFiles';
import type { ContentSource } from '../source/readContent';
import { listIds, listItemValues } from './chapterValues';

/** Fails on each id and each prompt that occurs twice anywhere in `content`. */
export function checkUniqueness(content: ContentSource): Failure[] {
  const ids = [
    ...content.subjects.flatMap(({ chapters }) => chapters.flatMap(listIds)),
    ...content.works.map(({ filePath, header }) => ({ filePath, value: header.id })),
    ...content.papers.map(({ filePath, id }) => ({ filePath, value: id })),
    ...listLinkedExerciseFiles(content).flatMap((file) => listItemValues(file, ({ id }) => [id])),
  ];
  const prompts = listExerciseFiles(content).flatMap((file) =>
    listItemValues(file, ({ prompt }) => [prompt]),
  );
  return [...checkUniqueValues('id', ids), ...checkUniqueValues('prompt', prompts)];
}
