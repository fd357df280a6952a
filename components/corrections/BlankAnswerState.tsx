import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';
import { MAX_PAGE_COUNT } from '@/domain/corrections/correctionSchemas';
import type { PhotoProblem } from '@/domain/corrections/photoTypes';

/** An answer without text or pages: how to take a photo, or the `problem` of the last pick. */
export function BlankAnswerState({ problem }: { problem: PhotoProblem | undefined }): ReactElement {
  const { t } = useTranslation('corrections');

  if (!problem) {
    return (
      <StateView
        icon={NotebookPen}
        badgeIcon={Camera}
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
      />
    );
  }
  return (
    <View role="alert" style={styles.alert}>
      <StateView
        icon={Camera}
        badgeIcon={CircleAlert}
        gradient={GRADIENTS.amber}
        title={t(`photos.problems.${problem}.title`)}
        message={t(`photos.problems.${problem}.message`, { maxPageCount: MAX_PAGE_COUNT })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ alert: { flexGrow: 1 } });
