import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/components/ui/theme';
import { useAccountContext } from '@/hooks/account/useAccountContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectChosenSubjects } from '@/store/subjects/chosenSubjects';

import { createLazyScreen } from './createLazyScreen';
import { LINKING } from './linking';
import type { StackParamList } from './routeTypes';
import { STACK_ROUTES } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const OnboardingScreen = createLazyScreen(
  async () => (await import('../onboarding/OnboardingScreen')).OnboardingScreen,
);

/** The store listings link to these screens, so they open without any chosen subject. */
const ONBOARDING_STACK_ROUTES = STACK_ROUTES.filter(
  ({ name }) => name === 'Privacy' || name === 'DeleteAccount',
);

/** Without an initial state, a change of owner would open the previous owner's link again. */
const FIRST_SCREEN_STATE = { routes: [{ name: 'Tabs' }] };

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with maps and the seek bar.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { session } = useAccountContext();
  const hasSubjects = useAppSelector((state) => selectChosenSubjects(state).length > 0);
  const stackRoutes = hasSubjects ? STACK_ROUTES : ONBOARDING_STACK_ROUTES;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={LINKING}
      initialState={session.navigationState ?? (session.change && FIRST_SCREEN_STATE)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasSubjects ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {stackRoutes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
