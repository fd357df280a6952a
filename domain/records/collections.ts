import type { z } from 'zod';

import { attemptSchema } from './attemptSchema';
import type { BaseRecord, WithoutMetadata } from './baseRecordSchema';
import { cardGenerationSchema } from './cardGenerationSchema';
import { cardRevisionSchema } from './cardRevisionSchema';
import { cardScheduleSchema } from './cardScheduleSchema';
import { cardSchema } from './cardSchema';
import { chosenSubjectSchema } from './chosenSubjectSchema';
import { competitionDraftSchema } from './competitionDraftSchema';
import { conflictCopySchema } from './conflictCopySchema';
import { correctionDraftSchema, tutorDraftSchema } from './correctionDraftSchemas';
import { dailyPlanSchema } from './dailyPlanSchema';
import { draftSchema } from './draftSchema';
import { draftStateSchema } from './draftStateSchema';
import { exerciseProgressSchema } from './exerciseProgressSchema';
import { exerciseSessionSchema } from './exerciseSessionSchema';
import { lessonProgressSchema } from './lessonProgressSchema';
import { mistakeReportSchema } from './mistakeReportSchema';
import { noteSchema } from './noteSchema';
import { openedPackSchema } from './openedPackSchema';
import { packSchema } from './packSchema';
import { packSummarySchema } from './packSummarySchema';
import { playbackPositionSchema } from './playbackPositionSchema';
import { profileSchema } from './profileSchema';
import { queuedRequestSchema } from './queuedRequestSchema';
import { reviewDaySchema } from './reviewDaySchema';
import {
  simulationAnswerSchema,
  simulationAttemptRecordSchema,
  simulationPaperSchema,
  simulationResultSchema,
  simulationSessionSchema,
} from './simulationSchemas';
import { studyPositionSchema } from './studyPositionSchema';
import { uncheckedAnswerSchema } from './uncheckedAnswerSchema';

export type CollectionDefinition = {
  schema: z.ZodType<BaseRecord>;
  /** The collection loads on `loadCollection`, not at start. */
  isLazy?: boolean;
  /** The collection never syncs, so its records are never dirty. */
  isDeviceOnly?: boolean;
  /** An immutable string field. Records with the same value are stored and loaded together. */
  partitionField?: string;
  /** Holds the record that `partitionField` refers to. Records upload only while that one exists. */
  parentCollection?: string;
  /** String fields that the student writes. Text that loses a conflict is kept as a copy. */
  textFields?: readonly string[];
  /** Returns true for a guest's record that must not replace the account's version. */
  isGuestFallback?: (record: Record<string, unknown>) => boolean;
};

const DEFINITIONS = {
  profile: { schema: profileSchema, isGuestFallback: () => true },
  chosenSubjects: { schema: chosenSubjectSchema, isGuestFallback: () => true },
  lessonProgress: { schema: lessonProgressSchema, isGuestFallback: ({ isCovered }) => !isCovered },
  studyPositions: { schema: studyPositionSchema },
  drafts: { schema: draftSchema, textFields: ['text', 'finalAnswer'] },
  draftStates: { schema: draftStateSchema },
  notes: { schema: noteSchema, isLazy: true, textFields: ['html'] },
  attempts: { schema: attemptSchema, isLazy: true },
  cardSchedules: { schema: cardScheduleSchema, partitionField: 'packId' },
  openedPacks: { schema: openedPackSchema },
  packs: { schema: packSchema },
  cards: { schema: cardSchema, isLazy: true, partitionField: 'packId', parentCollection: 'packs' },
  cardRevisions: { schema: cardRevisionSchema },
  reviewDays: { schema: reviewDaySchema },
  dailyTestSessions: { schema: exerciseSessionSchema, isGuestFallback: () => true },
  mistakeReports: { schema: mistakeReportSchema, isLazy: true },
  dailyPlans: { schema: dailyPlanSchema, isDeviceOnly: true },
  packSummaries: { schema: packSummarySchema, isDeviceOnly: true },
  exerciseProgress: { schema: exerciseProgressSchema, isDeviceOnly: true },
  exerciseSessions: { schema: exerciseSessionSchema, isDeviceOnly: true },
  uncheckedAnswers: { schema: uncheckedAnswerSchema, isDeviceOnly: true },
  correctionDrafts: { schema: correctionDraftSchema, isDeviceOnly: true },
  tutorDrafts: { schema: tutorDraftSchema, isDeviceOnly: true },
  cardGenerations: { schema: cardGenerationSchema, isDeviceOnly: true },
  playbackPositions: { schema: playbackPositionSchema, isDeviceOnly: true },
  competitionDrafts: { schema: competitionDraftSchema, isDeviceOnly: true },
  conflictCopies: { schema: conflictCopySchema },
  queuedRequests: { schema: queuedRequestSchema, isDeviceOnly: true },
  simulationAnswers: {
    schema: simulationAnswerSchema,
    isLazy: true,
    partitionField: 'attemptId',
    textFields: ['text', 'finalAnswer'],
  },
  simulationAttempts: { schema: simulationAttemptRecordSchema, isDeviceOnly: true },
  simulationSessions: { schema: simulationSessionSchema, isDeviceOnly: true },
  simulationPapers: {
    schema: simulationPaperSchema,
    isDeviceOnly: true,
    isLazy: true,
    partitionField: 'id',
  },
  simulationResults: {
    schema: simulationResultSchema,
    isDeviceOnly: true,
    isLazy: true,
    partitionField: 'id',
  },
} satisfies Record<string, CollectionDefinition>;

export type CollectionName = keyof typeof DEFINITIONS;

export type CollectionRecord<Name extends CollectionName> = z.infer<
  (typeof DEFINITIONS)[Name]['schema']
>;

/** What a caller supplies to save a record: `id` and the collection's own fields. */
export type RecordFields<Name extends CollectionName> = WithoutMetadata<CollectionRecord<Name>> & {
  id: string;
};

export const COLLECTIONS: Record<CollectionName, CollectionDefinition> = DEFINITIONS;

export const COLLECTION_NAMES = Object.keys(DEFINITIONS) as CollectionName[];

export function getPartitionId(
  { partitionField }: Pick<CollectionDefinition, 'partitionField'>,
  record: Record<string, unknown>,
): string | undefined {
  return partitionField === undefined ? undefined : String(record[partitionField]);
}
