import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';

import { CompetitionHeader } from './CompetitionHeader';

type Props = { status: 'waiting' | 'submitted' | 'closed' };

/** Replaces a quiz whose answers can no longer change. */
export function QuizEndedState({ status }: Props): ReactElement {
  const { t } = useTranslation('competition');
  const navigation = useNavigation();
  return (
    <Screen header={<CompetitionHeader />}>
      <StateView
        icon={Trophy}
        badgeIcon={Flag}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`)}
        action={{
          label: t('ranking.open'),
          onPress: () => navigation.dispatch(StackActions.popTo('Competition')),
        }}
      />
    </Screen>
  );
}
