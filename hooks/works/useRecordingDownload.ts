import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { getAudioKey } from '@/domain/media/mediaKeys';
import { useServices } from '@/hooks/useServices';
import {
  downloadRecording,
  getDownloadUri,
  removeDownload,
} from '@/services/audio/recordingDownloads';

type RecordingDownload = {
  status: 'absent' | 'downloading' | 'downloaded';
  startDownload: () => void;
  startRemoval: (onRemoved?: () => void) => void;
};

/** A download continues, and reports its failure, after the screen has closed. */
export function useRecordingDownload(workId: string): RecordingDownload {
  const { t } = useTranslation('works');
  const { mediaStore } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['recordingDownload', workId];
  const isDownloading = useIsMutating({ mutationKey: queryKey }) > 0;
  const { data: isDownloaded } = useQuery({
    queryKey,
    queryFn: async () => (await getDownloadUri(workId)) !== null,
  });

  const download = useMutation({
    mutationKey: queryKey,
    mutationFn: async () => {
      // The URL that the player streams may have expired.
      const url = await mediaStore.getUrl(getAudioKey(workId));
      if (!url) throw new Error(`Recording ${workId} is not published`);
      await downloadRecording(workId, url);
    },
    onSuccess: () => queryClient.setQueryData(queryKey, true),
    onError: () => showToast({ tone: 'error', message: t('download.failed') }),
  });
  const removal = useMutation({
    mutationFn: () => removeDownload(workId),
    onSuccess: () => queryClient.setQueryData(queryKey, false),
    onError: () => showToast({ tone: 'error', message: t('download.removalFailed') }),
  });

  const storedStatus = isDownloaded ? 'downloaded' : 'absent';
  return {
    status: isDownloading ? 'downloading' : storedStatus,
    startDownload: () => download.mutate(),
    startRemoval: (onRemoved) => removal.mutate(undefined, { onSuccess: onRemoved }),
  };
}
