import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { type AnkiPackage, SKIP_REASONS } from '@/domain/anki/ankiTypes';
import { MAX_CARD_SIDE_LENGTH } from '@/domain/records/cardSchema';

export function SkippedNotesNotice({
  ankiPackage,
}: {
  ankiPackage: AnkiPackage;
}): ReactElement | null {
  const { t } = useTranslation('ankiImport');
  const { skippedNoteCount, skippedCountsByReason } = ankiPackage;
  if (skippedNoteCount === 0) return null;

  const lines = SKIP_REASONS.filter((reason) => skippedCountsByReason[reason] > 0).map((reason) =>
    t(`skipReasons.${reason}`, {
      noteCount: skippedCountsByReason[reason],
      maxLength: MAX_CARD_SIDE_LENGTH,
    }),
  );
  return (
    <Notice
      tone="warning"
      icon={Info}
      title={t('skippedNotes', { count: skippedNoteCount })}
      message={lines.join('\n')}
    />
  );
}
