import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaceNotice } from '@/app/progress/PaceNotice';
import { ProgressRow } from '@/app/progress/ProgressRow';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function PaceSection({ todayStartMs }: { todayStartMs: number }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <>
      <SectionHeader title={t('pace.title')} />
      <Card>
        <PaceNotice todayStartMs={todayStartMs} />
        <ProgressRow />
      </Card>
    </>
  );
}
