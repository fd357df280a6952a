import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { SubjectId } from '@/domain/subjects/subjectIds';

type Props = { subjectIds: readonly SubjectId[] };

/** Names the online subjects that the search leaves out because they are not downloaded. */
export function MissingSubjectNotice({ subjectIds }: Props): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useNavigation<StackScreenProps<'Search'>['navigation']>();
  const [subjectId] = subjectIds;
  if (!subjectId) return null;

  const subjects = subjectIds.map((id) => t(`common:subjects.${id}`)).join(', ');
  return (
    <Notice
      tone="info"
      icon={CloudOff}
      title={t('missing.title', { subjects })}
      message={t('missing.message')}
    >
      <Button
        variant="text"
        size="compact"
        label={t('missing.action', { subject: t(`common:subjects.${subjectId}`) })}
        onPress={() => navigation.popTo('Tabs', { screen: 'Subjects', params: { subjectId } })}
      />
    </Notice>
  );
}
