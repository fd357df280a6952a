import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LayerId, QuizMode } from '@/domain/geography/mapLayers';
import type { SimulationTrack } from '@/domain/simulations/paper';
import type { SubjectId } from '@/domain/subjects/subjectIds';
import type { WorkTextId } from '@/domain/works/workParts';
import type { ExerciseSet } from '@/store/exercises/sessions';

// Every parameter is a string, because a route is also a URL. A link can carry any value.

export type TabParamList = {
  Home: undefined;
  Subjects: { subjectId?: SubjectId } | undefined;
  Flashcards: undefined;
  Simulations: { track?: SimulationTrack } | undefined;
  Profile: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SubjectChoice: undefined;
  About: undefined;
  Syllogism: { conclusion?: string } | undefined;
  Conversion: { sentence?: string } | undefined;
  Opposition: { sentence?: string } | undefined;
  SentenceBuilder: { unparsedSentence?: string } | undefined;
  Maps: undefined;
  MapLayer: { layerId: LayerId };
  MapQuiz: { layerId: LayerId; mode: QuizMode };
  Climograms: undefined;
  Station: { stationId: string };
  ClimogramQuiz: { stationId?: string } | undefined;
  DailyTest: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  /** `usePremiumAction` sets the parameters, to name the action that runs after a purchase. */
  Paywall: { actionId?: string; argument?: string } | undefined;
  Chapter: { chapterId: string };
  Lesson: { lessonId: string };
  Summary: { chapterId: string };
  Notes: undefined;
  Note: { lessonId: string };
  NoteCard: { lessonId: string };
  ExercisePlayer: ExerciseSet;
  /** A bundled pack's id is its chapter's id. Without `packId`, reviews today's cards. */
  Review: { packId?: string; mode?: 'extra' | 'plan' } | undefined;
  Pack: { packId: string };
  /** Without `cardId`, adds new cards. */
  CardEditor: { packId: string; cardId?: string };
  AnkiImport: undefined;
  /** With `lessonId`, starts from that lesson's notes. */
  CardGeneration: { lessonId?: string } | undefined;
  Corrections: undefined;
  Correction: { correctionId: string };
  /** The runner, and then the result. */
  Simulation: { attemptId: string };
  SimulationItem: { attemptId: string; itemId: string };
  Progress: undefined;
  Search: undefined;
  /** `scopeId` is a subject id or a chapter id. */
  Revision: { scopeId: string };
  /** Without `scopeId`, revises today's share of the cards that fall due after the exam. */
  CardRevision: { scopeId?: string } | undefined;
  PastPapers: undefined;
  Works: undefined;
  Work: { workId: string };
  WorkText: { workId: string; textId: WorkTextId };
  Commentary: { workId: string };
  Competition: undefined;
  CompetitionQuiz: { weekId: string };
  CompetitionSolutions: undefined;
  Reminders: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
    interface RootParamList extends StackParamList {}
  }
}
