import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Headphones from 'lucide-react-native/icons/headphones';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { GRADIENTS } from '@/constants/theme';
import { useRecordingDownload } from '@/hooks/works/useRecordingDownload';

type Props = { workId: string; onRemoved?: () => void };

export function DownloadCard({ workId, onRemoved }: Props): ReactElement {
  const { t } = useTranslation('works');
  const { status, startDownload, startRemoval } = useRecordingDownload(workId);
  const controlsByStatus = {
    absent: (
      <IconButton
        icon={Download}
        accessibilityLabel={t('download.start')}
        onPress={startDownload}
      />
    ),
    downloading: <Spinner />,
    downloaded: (
      <IconButton
        icon={Trash}
        accessibilityLabel={t('download.remove')}
        onPress={() => startRemoval(onRemoved)}
      />
    ),
  };

  return (
    <Card>
      <ListRow
        title={t(`download.${status}.title`)}
        subtitle={t(`download.${status}.subtitle`)}
        leading={
          status === 'downloaded' ? (
            <IconTile icon={CircleCheck} gradient={GRADIENTS.green} />
          ) : (
            <IconTile icon={Headphones} />
          )
        }
        trailing={controlsByStatus[status]}
      />
    </Card>
  );
}
