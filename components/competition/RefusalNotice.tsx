import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { INVALID_NICKNAME_CODE } from '@/domain/competition/competitionContracts';

export function RefusalNotice({ refusalCode }: { refusalCode: string | undefined }): ReactElement {
  const { t } = useTranslation('competition');
  const message = t(refusalCode === INVALID_NICKNAME_CODE ? 'refused.nickname' : 'refused.answers');
  return <Notice tone="error" icon={CircleAlert} title={t('refused.title')} message={message} />;
}
