import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getNicknameProblem, NICKNAME_LIMITS } from '@/domain/competition/nickname';

/** Above the nickname's own limit, so that a long paste gets a message instead of being cut to fit. */
const MAX_INPUT_LENGTH = 100;

type Props = {
  isVisible: boolean;
  nickname: string;
  unansweredNumbers: readonly number[];
  onNicknameChange: (nickname: string) => void;
  /** Called only with a valid `nickname`. */
  onSubmit: () => void;
  onClose: () => void;
};

export function NicknameSheet({
  nickname,
  unansweredNumbers,
  onNicknameChange,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation('competition');
  const [isProblemVisible, setIsProblemVisible] = useState(false);
  const problem = getNicknameProblem(nickname);
  const problemText = problem && t(`submit.problems.${problem}`, NICKNAME_LIMITS);

  function handleSubmit(): void {
    if (problem) setIsProblemVisible(true);
    else onSubmit();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('submit.title')}
      footer={<Button label={t('submit.action')} icon={Send} onPress={handleSubmit} />}
    >
      {unansweredNumbers.length > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('submit.unansweredQuestions', {
            count: unansweredNumbers.length,
            numbers: unansweredNumbers.join(', '),
          })}
        />
      )}
      <TextField
        label={t('submit.nickname')}
        value={nickname}
        helperText={t('submit.nicknameHint')}
        errorText={isProblemVisible ? problemText : undefined}
        maxLength={MAX_INPUT_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={onNicknameChange}
      />
      <AppText color="textSecondary">{t('submit.message')}</AppText>
    </Sheet>
  );
}
