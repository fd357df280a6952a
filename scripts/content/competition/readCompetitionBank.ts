import {
  type MultipleChoiceExercise,
  multipleChoiceSchema,
} from '@/domain/exercises/exerciseSchema';

import type { Failure } from '../failures';
import { listDirectory, readYamlList } from '../source/sourceFiles';
import type { ListFile } from '../source/sourceTypes';

/** One week's quiz. */
export type QuizSource = ListFile<MultipleChoiceExercise>;

export function readCompetitionBank(failures: Failure[]): QuizSource[] {
  return listDirectory('content/competition').map((filePath) =>
    readYamlList(filePath, multipleChoiceSchema, failures),
  );
}
