import type { ComponentType } from 'react';

import { createLazyScreen } from './createLazyScreen';
import type { StackParamList, StackScreenProps } from './routeTypes';

type StackRouteName = Exclude<keyof StackParamList, 'Onboarding' | 'Tabs'>;

type StackRoute = { name: StackRouteName; path: string; component: ComponentType };

function defineRoute<Name extends StackRouteName>(
  name: Name,
  path: string,
  importModule: () => Promise<
    Record<`${NoInfer<Name>}Screen`, ComponentType<StackScreenProps<NoInfer<Name>>>>
  >,
): StackRoute {
  const component = createLazyScreen<StackScreenProps<Name>>(
    async () => (await importModule())[`${name}Screen`],
  );
  return { name, path, component: component as ComponentType };
}

/** The screens above the tabs. The module of route `X` exports `XScreen`. */
export const STACK_ROUTES: StackRoute[] = [
  defineRoute('SubjectChoice', 'subject-choice', () => import('../onboarding/SubjectChoiceScreen')),
  defineRoute('About', 'about', () => import('../account/AboutScreen')),
  defineRoute('Syllogism', 'logic/syllogism', () => import('../logic/SyllogismScreen')),
  defineRoute('Conversion', 'logic/conversion', () => import('../logic/ConversionScreen')),
  defineRoute('Opposition', 'logic/square', () => import('../logic/OppositionScreen')),
  defineRoute('SentenceBuilder', 'logic/builder', () => import('../logic/SentenceBuilderScreen')),
  defineRoute('Privacy', 'privacy', () => import('../account/PrivacyScreen')),
  defineRoute('DeleteAccount', 'delete-account', () => import('../account/DeleteAccountScreen')),
  defineRoute('Paywall', 'premium', () => import('../subscription/PaywallScreen')),
  defineRoute('Maps', 'maps', () => import('../geography/MapsScreen')),
  defineRoute('MapLayer', 'maps/:layerId', () => import('../geography/MapLayerScreen')),
  defineRoute('MapQuiz', 'maps/:layerId/:mode', () => import('../geography/MapQuizScreen')),
  defineRoute('Climograms', 'climograms', () => import('../geography/ClimogramsScreen')),
  defineRoute('Station', 'climograms/:stationId', () => import('../geography/StationScreen')),
  defineRoute(
    'ClimogramQuiz',
    'climogram-quiz/:stationId?',
    () => import('../geography/ClimogramQuizScreen'),
  ),
  defineRoute('DailyTest', 'daily-test', () => import('../geography/DailyTestScreen')),
  defineRoute('Chapter', 'chapter/:chapterId', () => import('../subjects/ChapterScreen')),
  defineRoute('Lesson', 'lesson/:lessonId', () => import('../subjects/LessonScreen')),
  defineRoute('Summary', 'summary/:chapterId', () => import('../subjects/SummaryScreen')),
  defineRoute(
    'ExercisePlayer',
    'exercises/:scope/:scopeId?',
    () => import('../exercises/ExercisePlayerScreen'),
  ),
  defineRoute('Review', 'review/:packId?', () => import('../flashcards/ReviewScreen')),
  defineRoute('Pack', 'pack/:packId', () => import('../flashcards/PackScreen')),
  defineRoute(
    'CardEditor',
    'pack/:packId/card/:cardId?',
    () => import('../flashcards/CardEditorScreen'),
  ),
  defineRoute('AnkiImport', 'anki-import', () => import('../flashcards/AnkiImportScreen')),
  defineRoute(
    'CardGeneration',
    'generate-cards/:lessonId?',
    () => import('../flashcards/CardGenerationScreen'),
  ),
  defineRoute('Corrections', 'corrections', () => import('../corrections/CorrectionsScreen')),
  defineRoute(
    'Correction',
    'corrections/:correctionId',
    () => import('../corrections/CorrectionScreen'),
  ),
  defineRoute(
    'Simulation',
    'simulation/:attemptId',
    () => import('../simulations/SimulationScreen'),
  ),
  defineRoute(
    'SimulationItem',
    'simulation/:attemptId/item/:itemId',
    () => import('../simulations/SimulationItemScreen'),
  ),
  defineRoute('Works', 'works', () => import('../works/WorksScreen')),
  defineRoute('Work', 'works/:workId', () => import('../works/WorkScreen')),
  defineRoute('WorkText', 'works/:workId/text/:textId', () => import('../works/WorkTextScreen')),
  defineRoute('Commentary', 'works/:workId/audio', () => import('../works/CommentaryScreen')),
  defineRoute('Competition', 'competition', () => import('../competition/CompetitionScreen')),
  defineRoute(
    'CompetitionQuiz',
    'competition/quiz/:weekId',
    () => import('../competition/CompetitionQuizScreen'),
  ),
  defineRoute(
    'CompetitionSolutions',
    'competition/solutions',
    () => import('../competition/CompetitionSolutionsScreen'),
  ),
  defineRoute('Reminders', 'reminders', () => import('../reminders/RemindersScreen')),
  defineRoute('Progress', 'progress', () => import('../progress/ProgressScreen')),
  defineRoute('Search', 'search', () => import('../search/SearchScreen')),
  defineRoute('Revision', 'revision/:scopeId', () => import('../revision/RevisionScreen')),
  defineRoute(
    'CardRevision',
    'card-revision/:scopeId?',
    () => import('../revision/CardRevisionScreen'),
  ),
  defineRoute('PastPapers', 'past-papers', () => import('../pastPapers/PastPapersScreen')),
  defineRoute('Notes', 'notes', () => import('../notes/NotesScreen')),
  defineRoute('Note', 'notes/:lessonId', () => import('../notes/NoteScreen')),
  defineRoute('NoteCard', 'notes/:lessonId/card', () => import('../notes/NoteCardScreen')),
];
