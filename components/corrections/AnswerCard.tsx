import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { WrittenAnswer } from '@/domain/corrections/correctionSchemas';
import { countWords } from '@/domain/text/countWords';

import { PagePhoto } from './PagePhoto';
import { PageThumbnail } from './PageThumbnail';

const MAX_THUMBNAIL_COUNT = 2;

type Props = { answer: WrittenAnswer; photoUris?: (string | null)[] };

/** Summarizes the student's answer, and opens its text and photos in a sheet. */
export function AnswerCard({
  answer: { answerText, finalAnswer },
  photoUris = [],
}: Props): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Card onPress={() => setIsOpen(true)}>
        {photoUris.length > 0 ? (
          <ListRow
            hasChevron
            title={t('pageCount', { count: photoUris.length })}
            subtitle={t('answer.openTranscript')}
            leading={photoUris.slice(0, MAX_THUMBNAIL_COUNT).map((uri, index) => (
              <PageThumbnail key={index} uri={uri} />
            ))}
          />
        ) : (
          <ListRow
            hasChevron
            title={t('answer.title')}
            subtitle={t('common:wordCount', { count: countWords(answerText) })}
            leading={<IconTile icon={PenLine} />}
          />
        )}
      </Card>
      <Sheet isVisible={isOpen} title={t('answer.title')} onClose={() => setIsOpen(false)}>
        <AppText selectable variant="reading">
          {answerText}
        </AppText>
        {finalAnswer !== '' && (
          <AppText variant="label">{t('answer.finalAnswer', { finalAnswer })}</AppText>
        )}
        {photoUris.map(
          (uri, index) =>
            uri !== null && <PagePhoto key={index} uri={uri} pageNumber={index + 1} />,
        )}
      </Sheet>
    </>
  );
}
