import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { RecordConflicts } from '@/app/sync/RecordConflicts';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/theme';
import type { LessonOutline } from '@/domain/content/contentTypes';
import { convertHtmlToText } from '@/domain/text/convertHtmlToText';
import { useNote } from '@/hooks/notes/useNote';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { findLesson } from '@/services/content/contentIndex';

import { NotesLoader } from './NotesLoader';

type Props = StackScreenProps<'Note'>;

function LessonNote({
  navigation,
  lesson,
}: Pick<Props, 'navigation'> & { lesson: LessonOutline }): ReactElement {
  const { t } = useTranslation('notes');
  const lessonId = lesson.id;
  const { savedHtml, editorRevision, isTooLong, saveHtml } = useNote(lessonId);
  const { dialogProps } = useDiscardGuard(isTooLong);
  const isEmpty = savedHtml === '';

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('title')} subtitle={lesson.title} onBack={navigation.goBack} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            icon={Sparkles}
            label={t('generateCards')}
            isDisabled={isEmpty}
            onPress={() => navigation.navigate('CardGeneration', { lessonId })}
          />
          <Button
            size="compact"
            icon={Layers}
            label={t('card.title')}
            isDisabled={isEmpty}
            onPress={() => navigation.navigate('NoteCard', { lessonId })}
          />
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        <RecordConflicts collection="notes" recordId={lessonId} formatText={convertHtmlToText} />
        {isTooLong && (
          <Notice
            tone="error"
            icon={TriangleAlert}
            title={t('tooLong.title')}
            message={t('tooLong.message')}
          />
        )}
        <NoteEditor key={editorRevision} initialHtml={savedHtml} onChange={saveHtml} />
      </View>
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        icon={TriangleAlert}
        title={t('tooLong.title')}
        message={t('tooLong.message')}
        confirmLabel={t('tooLong.leave')}
        cancelLabel={t('tooLong.stay')}
      />
    </Screen>
  );
}

export function NoteScreen({ navigation, route }: Props): ReactElement {
  const lesson = findLesson(route.params.lessonId)?.lesson;
  return (
    <NotesLoader onBack={navigation.goBack}>
      {lesson && <LessonNote key={lesson.id} navigation={navigation} lesson={lesson} />}
    </NotesLoader>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
