import ExternalLink from 'lucide-react-native/icons/external-link';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { GRADIENTS } from '@/constants/theme';
import { listSubjectArchives, type PastPaper } from '@/domain/pastPapers/pastPapers';
import type { SubjectId } from '@/domain/subjects/subjectIds';

type Props = {
  pastPaper: PastPaper;
  chosenSubjectIds: SubjectId[];
  onOpenUrl: (url: string) => void;
};

export function SessionCard({ pastPaper, chosenSubjectIds, onOpenUrl }: Props): ReactElement {
  const { t } = useTranslation(['pastPapers', 'common']);
  const archives = listSubjectArchives(pastPaper, chosenSubjectIds);
  const linkIcon = <Icon icon={ExternalLink} color="textSecondary" size={18} />;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t(`sessions.${pastPaper.session}`)}
      </AppText>
      {archives.map(({ url, examPart, subjectIds, isSessionInferred }) => (
        <Touchable key={examPart} role="link" onPress={() => onOpenUrl(url)}>
          <ListRow
            title={subjectIds.map((id) => t(`common:subjects.${id}`)).join(', ')}
            subtitle={t(isSessionInferred ? 'inferredArchive' : 'archive', { examPart })}
            leading={<IconTile icon={FileArchive} />}
            trailing={linkIcon}
          />
        </Touchable>
      ))}
      <Touchable role="link" onPress={() => onOpenUrl(pastPaper.pageUrl)}>
        <ListRow
          title={t('publisherPage')}
          subtitle={t(pastPaper.session === 'model' ? 'modelPageHint' : 'publisherPageHint')}
          leading={<IconTile icon={Globe} gradient={GRADIENTS.blue} />}
          trailing={linkIcon}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
