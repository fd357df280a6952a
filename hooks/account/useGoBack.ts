import { StackActions, useNavigation } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/useStore';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

/** For a screen that a link can open before onboarding, with no screen beneath it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const hasSubjects = useAppSelector((state) => selectChosenSubjects(state).length > 0);

  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(hasSubjects ? 'Tabs' : 'Onboarding'));
  };
}
