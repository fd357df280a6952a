import { Fragment, memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { createStyleHook } from '@/components/ui/theme';
import type { Transcript } from '@/domain/works/transcript';

type Props = {
  transcript: Transcript;
  /** The `startSeconds` of the sentence to highlight. */
  activeStartSeconds?: number;
};

export const TranscriptCard = memo(function TranscriptCard({
  transcript,
  activeStartSeconds,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Card>
      {transcript.paragraphs.map((sentences, paragraphIndex) => (
        <AppText key={paragraphIndex} variant="reading">
          {sentences.map(({ text, startSeconds }, sentenceIndex) => (
            <Fragment key={sentenceIndex}>
              <Text style={startSeconds === activeStartSeconds && styles.active}>{text}</Text>{' '}
            </Fragment>
          ))}
        </AppText>
      ))}
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  active: { color: colors.primaryText, backgroundColor: colors.primaryContainer },
}));
