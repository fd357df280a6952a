import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MessageBubble } from '@/components/corrections/MessageBubble';
import { QuestionComposer } from '@/components/corrections/QuestionComposer';
import { RequirementScores } from '@/components/corrections/RequirementScores';
import { StarterQuestions } from '@/components/corrections/StarterQuestions';
import { UnansweredQuestion } from '@/components/corrections/UnansweredQuestion';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import { summarizeCorrection } from '@/domain/corrections/correction';
import type { Correction } from '@/domain/corrections/correctionSchemas';
import { useGoBack } from '@/hooks/account/useGoBack';
import { useTutorChat } from '@/hooks/corrections/useTutorChat';

import { SubmittedAnswer } from './SubmittedAnswer';

type Props = { uid: string; correction: Correction };

/** The points of each requirement, followed by the conversation with the tutor. */
export function CorrectionResult({ uid, correction }: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const goBack = useGoBack();
  const chat = useTutorChat(uid, correction.id);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // The screen opens on the points, and follows the conversation once the student asks something.
  const isFollowingRef = useRef(false);
  const { awardedPoints, maxPoints } = summarizeCorrection(correction);

  function scrollToLatestMessage(): void {
    if (chat.unansweredQuestion) isFollowingRef.current = true;
    if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={correction.title}
          trailing={<Badge label={`${awardedPoints} / ${maxPoints}`} />}
          onBack={goBack}
        />
      }
      scrollViewProps={{ ref: scrollViewRef, onContentSizeChange: scrollToLatestMessage }}
      footer={
        <QuestionComposer
          text={chat.composerText}
          isAwaitingReply={chat.unansweredQuestion !== undefined}
          onChangeText={chat.setComposerText}
          onSend={() => {
            Keyboard.dismiss();
            chat.sendComposerText();
          }}
        />
      }
    >
      <SubmittedAnswer uid={uid} correction={correction} />
      <AppText variant="caption" color="textSecondary">
        {t('automaticNote')}
        {correction.simulationAttemptId !== null && ` ${t('simulationNote')}`}
      </AppText>
      <RequirementScores items={correction.items} />
      <SectionHeader title={t('tutor.title')} />
      <View aria-live="polite" style={styles.conversation}>
        {chat.messages.map(({ id, role, text }) => (
          <MessageBubble key={id} author={role} text={text} />
        ))}
        {chat.unansweredQuestion && (
          <UnansweredQuestion
            {...chat.unansweredQuestion}
            onRetry={chat.retryQuestion}
            onDismiss={chat.dismissQuestion}
          />
        )}
        {chat.messages.length === 0 && !chat.unansweredQuestion && (
          <StarterQuestions hasLostPoints={awardedPoints < maxPoints} onSelect={chat.sendStarter} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  conversation: { gap: SPACING.md },
});
