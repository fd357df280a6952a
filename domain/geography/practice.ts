import type { ExerciseProgress } from '../records/exerciseProgressSchema';
import { type LayerId, QUIZ_MODES } from './mapLayers';
import { createMapQuestionId } from './questionIds';
import type { ClimogramQuestion, GeographyQuestion } from './questionTypes';
import { sortByHash } from './sortByHash';

const ROUND_QUESTION_COUNT = 10;

type Progress = Pick<ExerciseProgress, 'lastIsCorrect' | 'lastAnsweredAt'>;

export type ProgressById = ReadonlyMap<string, Progress>;

export type Mastery = { masteredCount: number; totalCount: number };

function getPriority(progress: Progress | undefined): number {
  if (!progress) return 1;
  return progress.lastIsCorrect ? 2 : 0;
}

/** Orders missed questions first, then new ones, then those answered longest ago. */
function sortByPriority<Question extends GeographyQuestion>(
  questions: readonly Question[],
  progressById: ProgressById,
): Question[] {
  return sortByHash(questions).sort((firstQuestion, secondQuestion) => {
    const first = progressById.get(firstQuestion.id);
    const second = progressById.get(secondQuestion.id);
    const ageDifference = (first?.lastAnsweredAt ?? 0) - (second?.lastAnsweredAt ?? 0);
    return getPriority(first) - getPriority(second) || ageDifference;
  });
}

/** Returns the questions of one round. No climogram topic occurs twice in it. */
export function pickRound(
  questions: readonly GeographyQuestion[],
  progressById: ProgressById,
): GeographyQuestion[] {
  const questionsByTopic = new Map<string, GeographyQuestion>();
  for (const question of sortByPriority(questions, progressById)) {
    const topic = question.type === 'climogram' ? question.topic : question.id;
    if (!questionsByTopic.has(topic)) questionsByTopic.set(topic, question);
  }
  return [...questionsByTopic.values()].slice(0, ROUND_QUESTION_COUNT);
}

/** A feature is mastered when the latest answer is right in every mode that has been tried. */
export function getLayerMastery(
  layerId: LayerId,
  featureIds: readonly string[],
  progressById: ProgressById,
): Mastery {
  const masteredIds = featureIds.filter((featureId) => {
    const answers = QUIZ_MODES.flatMap(
      (mode) => progressById.get(createMapQuestionId(layerId, featureId, mode)) ?? [],
    );
    return answers.length > 0 && answers.every(({ lastIsCorrect }) => lastIsCorrect);
  });
  return { masteredCount: masteredIds.length, totalCount: featureIds.length };
}

export function getQuestionMastery(
  questions: readonly GeographyQuestion[],
  progressById: ProgressById,
): Mastery {
  const masteredCount = questions.filter(({ id }) => progressById.get(id)?.lastIsCorrect).length;
  return { masteredCount, totalCount: questions.length };
}

/** Omits the location question, whose answer is the station that the student has just chosen. */
export function listStationQuestions(
  questions: readonly ClimogramQuestion[],
  stationId: string,
): ClimogramQuestion[] {
  return questions.filter(
    ({ stations, topic }) => topic !== 'location' && stations.some(({ id }) => id === stationId),
  );
}

export function addMastery(first: Mastery, second: Mastery): Mastery {
  return {
    masteredCount: first.masteredCount + second.masteredCount,
    totalCount: first.totalCount + second.totalCount,
  };
}
