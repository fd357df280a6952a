import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation/TabBar';
import { useIsWideLayout } from '@/components/ui/useIsWideLayout';
import { useReminderNavigation } from '@/hooks/reminders/useReminderNavigation';

import type { TabParamList } from './routeTypes';
import { TAB_ROUTES } from './tabRoutes';
import { useFormulaPreload } from './useFormulaPreload';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  useReminderNavigation();
  useFormulaPreload();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
    const tabs = TAB_ROUTES.map(({ name, icon }, index) => ({
      icon,
      label: t(`tabs.${name}`),
      isSelected: index === state.index,
      isRaised: name === 'Flashcards' && !isWideLayout,
      onPress: () => navigation.navigate(name, undefined, { merge: true }),
    }));
    return <TabBar tabs={tabs} isSideRail={isWideLayout} />;
  }

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? 'left' : 'bottom' }}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
