import { useNavigation } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MinutesPerDayField } from '@/app/progress/MinutesPerDayField';
import { ProgressRow } from '@/app/progress/ProgressRow';
import { SettingField } from '@/components/account/SettingField';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProfile, updateProfile } from '@/store/profile/profile';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

const NEW_CARD_OPTIONS = [10, 20, 40, 60].map((value) => ({ value, label: String(value) }));

export function StudySettings(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const chosenSubjects = useAppSelector(selectChosenSubjects);

  return (
    <>
      <Card>
        <ListRow
          title={t('subjects')}
          subtitle={chosenSubjects.map(({ id }) => t(`common:subjects.${id}`)).join(', ')}
          leading={<IconTile icon={Library} />}
          onPress={() => navigation.navigate('SubjectChoice')}
        />
        <ProgressRow />
      </Card>
      <Card>
        <MinutesPerDayField />
        <SettingField
          label={t('newCardsPerDay')}
          options={NEW_CARD_OPTIONS}
          selectedValue={profile.newCardsPerDay}
          onSelect={(newCardsPerDay) => dispatch(updateProfile({ newCardsPerDay }))}
        />
      </Card>
    </>
  );
}
