import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { MAX_QUESTION_LENGTH } from '@/domain/corrections/correctionSchemas';
import { findTextProblem } from '@/domain/flashcards/textValidation';
import { MAX_STORED_TEXT_LENGTH } from '@/domain/records/correctionDraftSchemas';

const CONTROL_SIZE = 48;

/** A browser's text area starts with two rows. On a phone, a row count would stop it growing. */
const ROW_COUNT = Platform.OS === 'web' ? 1 : undefined;

type Props = {
  text: string;
  /** Blocks sending, not typing. */
  isAwaitingReply: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
};

export function QuestionComposer({
  text,
  isAwaitingReply,
  onChangeText,
  onSend,
}: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const styles = useStyles();
  const { colors } = useTheme();
  const problem = findTextProblem(text, MAX_QUESTION_LENGTH);
  const isDisabled = isAwaitingReply || problem !== undefined;

  return (
    <>
      {problem === 'tooLong' && (
        <AppText role="alert" variant="caption" color="errorText">
          {t('tutor.tooLong', { maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          numberOfLines={ROW_COUNT}
          aria-label={t('tutor.placeholder')}
          placeholder={t('tutor.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={text}
          maxLength={MAX_STORED_TEXT_LENGTH}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable
          aria-label={t('tutor.send')}
          disabled={isDisabled}
          onPress={() => onSend()}
          style={[styles.sendButton, isDisabled && styles.disabled]}
        >
          <Icon icon={ArrowUp} color="onPrimary" size={22} />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: 136,
    paddingHorizontal: SPACING.lg,
    paddingVertical: (CONTROL_SIZE - TYPOGRAPHY.body.lineHeight) / 2,
    color: colors.textPrimary,
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADII.sheet,
  },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
}));
