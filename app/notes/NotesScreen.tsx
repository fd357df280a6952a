import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { SPACING } from '@/constants/theme';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { formatDate } from '@/locales/formatDate';
import { selectNoteSummaries } from '@/store/notes/noteSummaries';

import { NotesLoader } from './NotesLoader';

export function NotesScreen({ navigation }: StackScreenProps<'Notes'>): ReactElement {
  const { t } = useTranslation('notes');
  const summaries = useFocusedSelector(selectNoteSummaries);

  return (
    <NotesLoader onBack={navigation.goBack}>
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={t('listTitle')} onBack={navigation.goBack} />}
      >
        <FlatList
          data={summaries}
          keyExtractor={({ lesson }) => lesson.id}
          contentContainerStyle={styles.list}
          renderItem={({ item: { subject, lesson, excerpt, updatedAt } }) => (
            <Card onPress={() => navigation.navigate('Note', { lessonId: lesson.id })}>
              <ListRow
                title={lesson.title}
                subtitle={formatDate(updatedAt, 'weekdayDayMonth')}
                leading={<SubjectIcon subjectId={subject.id} />}
                hasChevron
              />
              <AppText numberOfLines={3}>{excerpt}</AppText>
            </Card>
          )}
          ListEmptyComponent={
            <StateView
              icon={NotebookPen}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('empty.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Subjects' }),
              }}
            />
          }
        />
      </Screen>
    </NotesLoader>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
});
