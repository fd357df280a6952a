import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FailureNotice } from '@/components/corrections/FailureNotice';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { TextField } from '@/components/ui/TextField';
import { getRequestFailure } from '@/domain/corrections/requestFailure';
import { MAX_NOTES_LENGTH } from '@/domain/flashcards/generationContracts';
import { findTextProblem } from '@/domain/flashcards/textValidation';
import { MAX_STORED_NOTES_LENGTH } from '@/domain/records/cardGenerationSchema';
import { useEntitlementRefresh } from '@/hooks/corrections/useEntitlementRefresh';
import { usePremiumAction } from '@/hooks/subscription/usePremiumAction';
import { useAppDispatch } from '@/hooks/useStore';
import { generateDraftCards, updateCardGeneration } from '@/store/flashcards/cardGenerations';

type Props = {
  header: ReactElement;
  generationId: string;
  notes: string;
  /** `notes` is an edited copy of a lesson's notes. */
  canResetNotes: boolean;
};

/** The notes that cards are generated from. */
export function GenerationNotesStep({
  header,
  generationId,
  notes,
  canResetNotes,
}: Props): ReactElement {
  const { t } = useTranslation(['cardGeneration', 'common']);
  const dispatch = useAppDispatch();
  const request = useMutation({
    mutationFn: () => dispatch(generateDraftCards(generationId, notes)),
  });
  const generateCards = usePremiumAction('generateCards', () => {
    Keyboard.dismiss();
    request.mutate();
  });
  const failure = request.error ? getRequestFailure(request.error) : undefined;
  useEntitlementRefresh([failure]);
  const problem = findTextProblem(notes, MAX_NOTES_LENGTH);
  const lengths = { characterCount: notes.trim().length, maxLength: MAX_NOTES_LENGTH };

  const footer = (
    <>
      {failure && (
        <FailureNotice
          title={t(failure === 'offline' ? 'common:availableOnline' : 'failure')}
          failure={failure}
        />
      )}
      {request.data === 0 && (
        <Notice tone="info" icon={Info} title={t('noCards.title')} message={t('noCards.message')} />
      )}
      {request.isPending && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('generating')}
        </AppText>
      )}
      <Button
        icon={Sparkles}
        label={t('generate')}
        isLoading={request.isPending}
        isDisabled={problem !== undefined}
        onPress={generateCards}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SummaryCard>
        <Badge tone="onGradient" icon={Sparkles} label={t('intro.badge')} />
        <AppText variant="heading" color="onPrimary">
          {t('intro.title')}
        </AppText>
        <AppText color="onPrimaryMuted">{t('intro.message')}</AppText>
      </SummaryCard>
      <TextField
        multiline
        label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        helperText={t('notes.counter', lengths)}
        errorText={problem === 'tooLong' ? t('notes.tooLong', lengths) : undefined}
        value={notes}
        maxLength={MAX_STORED_NOTES_LENGTH}
        readOnly={request.isPending}
        onChangeText={(text) => dispatch(updateCardGeneration(generationId, { notes: text }))}
        style={styles.notes}
      />
      {canResetNotes && (
        <Button
          variant="text"
          label={t('notes.reset')}
          onPress={() => dispatch(updateCardGeneration(generationId, { notes: null }))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Longer notes scroll inside the box, which then fits above the keyboard.
  notes: { minHeight: 240, maxHeight: 240 },
});
