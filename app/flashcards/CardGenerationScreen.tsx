import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { NotesLoader } from '@/app/notes/NotesLoader';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { LessonOutline } from '@/domain/content/contentTypes';
import { convertHtmlToText } from '@/domain/text/convertHtmlToText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { findLesson } from '@/services/content/contentIndex';
import {
  EMPTY_GENERATION,
  selectCardGeneration,
  updateCardGeneration,
} from '@/store/flashcards/cardGenerations';
import { selectRecord } from '@/store/records/recordSelectors';

import { DraftCardsStep } from './DraftCardsStep';
import { GenerationNotesStep } from './GenerationNotesStep';

const PASTED_NOTES_ID = 'pastedNotes';

type Props = StackScreenProps<'CardGeneration'>;

type StepsProps = Pick<Props, 'navigation'> & { lesson?: LessonOutline };

function GenerationSteps({ navigation, lesson }: StepsProps): ReactElement {
  const { t } = useTranslation('cardGeneration');
  const dispatch = useAppDispatch();
  const generationId = lesson?.id ?? PASTED_NOTES_ID;
  const { notes, draftCards } = useAppSelector((state) =>
    selectCardGeneration(state, generationId),
  );
  const noteHtml = useAppSelector((state) => selectRecord(state, 'notes', generationId)?.html);
  const lessonNotes = useMemo(() => convertHtmlToText(noteHtml ?? ''), [noteHtml]);
  const header = (
    <ScreenHeader title={t('title')} subtitle={lesson?.title} onBack={navigation.goBack} />
  );

  if (draftCards.length === 0) {
    return (
      <GenerationNotesStep
        header={header}
        generationId={generationId}
        notes={notes ?? lessonNotes}
        canResetNotes={lessonNotes !== '' && notes !== null}
      />
    );
  }
  return (
    <DraftCardsStep
      header={header}
      draftCards={draftCards}
      packTitle={t('packTitle')}
      onChange={(cards) => dispatch(updateCardGeneration(generationId, { draftCards: cards }))}
      onSaved={(packId) => {
        dispatch(updateCardGeneration(generationId, EMPTY_GENERATION));
        navigation.replace('Pack', { packId });
      }}
    />
  );
}

export function CardGenerationScreen({ navigation, route }: Props): ReactElement {
  const lessonId = route.params?.lessonId;
  if (lessonId === undefined) return <GenerationSteps navigation={navigation} />;

  const lesson = findLesson(lessonId)?.lesson;
  return (
    <NotesLoader onBack={navigation.goBack}>
      {lesson && <GenerationSteps key={lesson.id} navigation={navigation} lesson={lesson} />}
    </NotesLoader>
  );
}
