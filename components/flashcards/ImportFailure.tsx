import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';
import {
  BYTES_PER_MEGABYTE,
  IMPORT_LIMITS,
  type ImportLimitName,
} from '@/domain/anki/importLimits';

const LIMIT_VALUES = {
  fileMegabytes: IMPORT_LIMITS.fileBytes / BYTES_PER_MEGABYTE,
  collectionMegabytes: IMPORT_LIMITS.collectionBytes / BYTES_PER_MEGABYTE,
  noteCount: IMPORT_LIMITS.noteCount,
};

export function ImportFailure({
  reason,
}: {
  reason: ImportLimitName | 'unreadable';
}): ReactElement {
  const { t } = useTranslation('ankiImport');
  return (
    <StateView
      icon={FileX}
      gradient={GRADIENTS.rose}
      title={t(`failures.${reason}.title`)}
      message={t(`failures.${reason}.message`, LIMIT_VALUES)}
    />
  );
}
