import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { ReportTarget } from '@/domain/records/mistakeReportSchema';

import { ReportSheet } from './ReportSheet';

type Props = ReportTarget & { isIconOnly?: boolean };

export function ReportButton({ isIconOnly = false, ...target }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => setIsSheetVisible(true);

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={Flag}
          variant="plain"
          accessibilityLabel={t('title')}
          onPress={openSheet}
        />
      ) : (
        <Button variant="text" size="compact" icon={Flag} label={t('title')} onPress={openSheet} />
      )}
      <ReportSheet
        key={target.contentId}
        target={target}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
