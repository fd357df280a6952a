import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { SPACING } from '@/constants/theme';
import type { RequestFailure } from '@/domain/corrections/requestFailure';

import { FailureNotice } from './FailureNotice';
import { MessageBubble } from './MessageBubble';

type Props = {
  text: string;
  failure: RequestFailure | undefined;
  onRetry: () => void;
  onDismiss: () => void;
};

export function UnansweredQuestion({ text, failure, onRetry, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  return (
    <>
      <MessageBubble author="user" text={text} />
      {failure ? (
        <FailureNotice title={t('tutor.failure')} failure={failure}>
          <View style={styles.row}>
            <Button size="compact" label={t('common:retry')} onPress={onRetry} />
            <Button size="compact" variant="text" label={t('common:cancel')} onPress={onDismiss} />
          </View>
        </FailureNotice>
      ) : (
        <View style={styles.row}>
          <Spinner />
          <AppText color="textSecondary">{t('tutor.typing')}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
