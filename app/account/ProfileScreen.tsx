import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionsRow } from '@/app/corrections/CorrectionsRow';
import type { TabScreenProps } from '@/app/navigation/routeTypes';
import { RemindersRow } from '@/app/reminders/RemindersRow';
import { SubscriptionRow } from '@/app/subscription/SubscriptionRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GRADIENTS } from '@/constants/theme';

import { AccountSummary } from './AccountSummary';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { StudySettings } from './StudySettings';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountSummary />
      <SubscriptionRow />
      <CorrectionsRow />
      <SectionHeader title={t('studySection')} />
      <StudySettings />
      <RemindersRow />
      <SectionHeader title={t('appSection')} />
      <AppearanceSettings />
      <Card>
        <ListRow
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          leading={<IconTile icon={Info} gradient={GRADIENTS.blue} />}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <DataSettings />
    </Screen>
  );
}
