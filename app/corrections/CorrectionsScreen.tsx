import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { GRADIENTS } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/locales/formatDate';
import { selectRecords } from '@/store/records/recordSelectors';

import { CorrectionHistory } from './CorrectionHistory';
import { SignInState } from './SignInState';

export function CorrectionsScreen({ navigation }: StackScreenProps<'Corrections'>): ReactElement {
  const { t } = useTranslation('corrections');
  const account = useAccount();
  // Any other draft is only a copy of text that its exercise still holds.
  const unsentDrafts = useAppSelector((state) => selectRecords(state, 'correctionDrafts')).filter(
    ({ pages, isSubmitting }) => pages.length > 0 || isSubmitting,
  );

  const emptyState = (
    <StateView
      icon={ClipboardCheck}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Subjects' }),
      }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('list.title')} onBack={navigation.goBack} />}>
      {unsentDrafts.map(({ id, pages, updatedAt }) => (
        <Card key={id} onPress={() => navigation.navigate('Correction', { correctionId: id })}>
          <ListRow
            title={pages.length > 0 ? t('pageCount', { count: pages.length }) : t('answer.title')}
            subtitle={formatDate(updatedAt, 'dayMonthTime')}
            leading={<IconTile icon={ScanText} gradient={GRADIENTS.amber} />}
            trailing={<Badge tone="warning" label={t('statuses.draft')} />}
          />
        </Card>
      ))}
      {account ? (
        <CorrectionHistory
          uid={account.uid}
          emptyState={unsentDrafts.length === 0 ? emptyState : undefined}
        />
      ) : (
        <SignInState />
      )}
    </Screen>
  );
}
