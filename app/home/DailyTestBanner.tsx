import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DailyTestCard } from '@/components/geography/DailyTestCard';
import { getLocalDayKey } from '@/domain/time/localDays';
import { useDailyTestSession } from '@/hooks/geography/useDailyTestSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsGeographyChosen } from '@/store/geography/selectors';

export function DailyTestBanner({ todayStartMs }: { todayStartMs: number }): ReactElement | null {
  const navigation = useNavigation();
  const isGeographyChosen = useAppSelector(selectIsGeographyChosen);
  const { progress } = useDailyTestSession(getLocalDayKey(todayStartMs));

  if (!isGeographyChosen) return null;
  return <DailyTestCard progress={progress} onPress={() => navigation.navigate('DailyTest')} />;
}
