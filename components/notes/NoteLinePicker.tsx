import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { convertHtmlToText } from '@/domain/text/convertHtmlToText';

type Props = { noteHtml: string; onPick: (line: string) => void };

/** The lines of a note as buttons. Memoized, because the card's form renders on each keystroke. */
export const NoteLinePicker = memo(function NoteLinePicker({
  noteHtml,
  onPick,
}: Props): ReactElement | null {
  const { t } = useTranslation('notes');
  const lines = convertHtmlToText(noteHtml).split('\n').filter(Boolean);
  if (lines.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('card.lines')} caption={t('card.linesHint')} />
      <Card>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line}
            trailing={<Icon icon={Plus} color="primaryText" />}
            hasChevron={false}
            onPress={() => onPick(line)}
          />
        ))}
      </Card>
    </>
  );
});
