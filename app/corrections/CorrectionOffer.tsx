import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionBadge } from '@/components/corrections/CorrectionBadge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { AnswerSource } from '@/domain/corrections/correctionSchemas';
import type { StructuredDraft } from '@/domain/exercises/structuredDraft';
import { useAccount } from '@/hooks/account/useAccount';
import { useCorrectionList } from '@/hooks/corrections/useCorrectionList';
import { useEntitlement } from '@/hooks/subscription/useEntitlement';
import { usePremiumAction } from '@/hooks/subscription/usePremiumAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/locales/formatDate';
import type { FieldFilter } from '@/services/remoteStore/remoteStore';
import { openCorrectionDraft, selectSourceDraft } from '@/store/corrections/correctionDrafts';

type Props = {
  source: AnswerSource;
  canAddPhotos: boolean;
  /** Called on a press, so that the offer does not render on each keystroke of the answer. */
  getAnswer: () => Pick<StructuredDraft, 'text' | 'finalAnswer' | 'isOnPaper'>;
};

type LatestCorrectionProps = { uid: string; source: AnswerSource };

function LatestCorrection({ uid, source }: LatestCorrectionProps): ReactElement | null {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const { exerciseId, simulationAttemptId } = source;
  const where: FieldFilter[] = [['exerciseId', '==', exerciseId]];
  if (simulationAttemptId !== null) where.push(['simulationAttemptId', '==', simulationAttemptId]);
  const summary = useCorrectionList(uid, { where }).data?.[0];

  if (!summary) return null;
  return (
    <Card onPress={() => navigation.navigate('Correction', { correctionId: summary.id })}>
      <ListRow
        hasChevron
        title={t('offer.latest')}
        subtitle={formatDate(summary.createdAt, 'dayMonthTime')}
        trailing={<CorrectionBadge summary={summary} />}
      />
    </Card>
  );
}

/** Starts the correction of a written answer, and links to its latest correction. */
export function CorrectionOffer({ source, canAddPhotos, getAnswer }: Props): ReactElement {
  const { t } = useTranslation('corrections');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const account = useAccount();
  const { status, isPremium } = useEntitlement();
  const pageCount = useAppSelector((state) => selectSourceDraft(state, source)?.pages.length ?? 0);

  const openCorrection = usePremiumAction('openCorrection', (intent: 'submit' | 'addPhotos') => {
    const answer = getAnswer();
    const answerText = answer.isOnPaper ? '' : answer.text;
    const correctionId = dispatch(
      openCorrectionDraft(
        source,
        { answerText, finalAnswer: answer.finalAnswer },
        { shouldSubmit: intent === 'submit' },
      ),
    );
    navigation.navigate('Correction', { correctionId });
  });

  return (
    <>
      <Card>
        <ListRow
          title={t('offer.title')}
          subtitle={t(isPremium ? 'offer.subtitle' : 'offer.upsell')}
          leading={<IconTile icon={Sparkles} />}
        />
        <ButtonRow>
          {canAddPhotos && (
            <Button
              variant="secondary"
              size="compact"
              icon={Camera}
              label={pageCount > 0 ? t('pageCount', { count: pageCount }) : t('offer.addPhotos')}
              onPress={() => openCorrection('addPhotos')}
            />
          )}
          <Button
            variant="secondary"
            size="compact"
            label={t('submit')}
            onPress={() => openCorrection('submit')}
          />
        </ButtonRow>
      </Card>
      {account && status !== 'free' && <LatestCorrection uid={account.uid} source={source} />}
    </>
  );
}
