import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackPickerSheet } from '@/app/flashcards/PackPickerSheet';
import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { CardFields } from '@/components/flashcards/CardFields';
import { DiscardCardDialog } from '@/components/flashcards/DiscardCardDialog';
import { NoteLinePicker } from '@/components/notes/NoteLinePicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { parseCardSides } from '@/domain/flashcards/textValidation';
import type { CardContent } from '@/domain/records/cardSchema';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppSelector } from '@/hooks/useStore';
import { findLesson } from '@/services/content/contentIndex';
import { selectRecord } from '@/store/records/recordSelectors';

import { NotesLoader } from './NotesLoader';

type FormProps = { lessonId: string; lessonTitle: string; onBack: () => void };

function NoteCardForm({ lessonId, lessonTitle, onBack }: FormProps): ReactElement {
  const { t } = useTranslation('notes');
  const noteHtml = useAppSelector((state) => selectRecord(state, 'notes', lessonId)?.html ?? '');
  const [content, setContent] = useState<CardContent>({ front: '', back: '', textFormat: 'plain' });
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [submittedCard, setSubmittedCard] = useState<CardContent | null>(null);
  const { dialogProps, closeScreen } = useDiscardGuard(content.front !== '' || content.back !== '');

  const appendToBack = useCallback((line: string): void => {
    setContent((previous) => ({ ...previous, back: `${previous.back}\n${line}`.trim() }));
  }, []);

  function submitCard(): void {
    const sides = parseCardSides(content);
    setIsErrorVisible(sides === null);
    setSubmittedCard(sides && { ...content, ...sides });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('card.title')} subtitle={lessonTitle} onBack={onBack} />}
      footer={<Button label={t('card.choosePack')} onPress={submitCard} />}
    >
      <CardFields
        content={content}
        isErrorVisible={isErrorVisible}
        onChange={(side, text) => setContent({ ...content, [side]: text })}
      />
      <NoteLinePicker noteHtml={noteHtml} onPick={appendToBack} />
      {submittedCard && (
        <PackPickerSheet
          cards={[submittedCard]}
          suggestedPack={{ title: t('card.packTitle'), source: 'user' }}
          onSaved={closeScreen}
          onClose={() => setSubmittedCard(null)}
        />
      )}
      <DiscardCardDialog {...dialogProps} />
    </Screen>
  );
}

export function NoteCardScreen({ navigation, route }: StackScreenProps<'NoteCard'>): ReactElement {
  const lesson = findLesson(route.params.lessonId)?.lesson;
  return (
    <NotesLoader onBack={navigation.goBack}>
      {lesson && (
        <NoteCardForm lessonId={lesson.id} lessonTitle={lesson.title} onBack={navigation.goBack} />
      )}
    </NotesLoader>
  );
}
