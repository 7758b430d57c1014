import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, type ReactNode } from 'react';

import { TabBarClearanceContext } from '@/design-system';
import type { Role } from '@/shared/redux/sessionSlice';
import { TabHeaderActionsContext } from '@/view/elements';

import { tabHeaderActions, tabScreens } from './registry';
import { TAB_BAR_CLEARANCE, TabBar } from './TabBar';
import { TAB_NAMES_BY_ROLE } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** The tabs of `role`. */
export function RoleTabNavigator({ role }: { role: Role }): ReactNode {
  const tabs = useMemo(
    () => TAB_NAMES_BY_ROLE[role].flatMap(name => tabScreens.filter(tab => tab.name === name)),
    [role],
  );
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />,
    [tabs],
  );

  return (
    <TabHeaderActionsContext value={tabHeaderActions}>
      <TabBarClearanceContext value={TAB_BAR_CLEARANCE}>
        <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
          {tabs.map(({ name, getComponent }) => (
            <Tab.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Tab.Navigator>
      </TabBarClearanceContext>
    </TabHeaderActionsContext>
  );
}
