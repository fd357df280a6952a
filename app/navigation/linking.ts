import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackParamList } from './routeTypes';
import { STACK_ROUTES } from './stackRoutes';
import { TAB_ROUTES } from './tabRoutes';

function getPathsByName(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [createURL('')],
  config: {
    // A screen opened from a link gets the tabs beneath it, so that going back works.
    initialRouteName: 'Tabs',
    screens: {
      Onboarding: 'welcome',
      Tabs: { screens: getPathsByName(TAB_ROUTES) },
      ...getPathsByName(STACK_ROUTES),
    },
  },
};
