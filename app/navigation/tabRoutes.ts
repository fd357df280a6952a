import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType } from 'react';

import { HomeScreen } from '../home/HomeScreen';
import { createLazyScreen } from './createLazyScreen';
import type { TabParamList, TabScreenProps } from './routeTypes';

type TabRoute = {
  name: keyof TabParamList;
  path: string;
  icon: LucideIcon;
  component: ComponentType;
};

function defineTab<Name extends keyof TabParamList>(
  name: Name,
  path: string,
  icon: LucideIcon,
  component: ComponentType<TabScreenProps<NoInfer<Name>>>,
): TabRoute {
  return { name, path, icon, component: component as ComponentType };
}

export const TAB_ROUTES: TabRoute[] = [
  defineTab('Home', '', House, HomeScreen),
  defineTab(
    'Subjects',
    'subjects',
    LibraryBig,
    createLazyScreen(async () => (await import('../subjects/SubjectsScreen')).SubjectsScreen),
  ),
  defineTab(
    'Flashcards',
    'flashcards',
    Layers,
    createLazyScreen(async () => (await import('../flashcards/FlashcardsScreen')).FlashcardsScreen),
  ),
  defineTab(
    'Simulations',
    'simulations',
    Timer,
    createLazyScreen(
      async () => (await import('../simulations/SimulationsScreen')).SimulationsScreen,
    ),
  ),
  defineTab(
    'Profile',
    'profile',
    UserRound,
    createLazyScreen(async () => (await import('../account/ProfileScreen')).ProfileScreen),
  ),
];
