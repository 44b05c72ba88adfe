import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { TabBar, type TabDefinition } from './TabBar';

const Tabs = createBottomTabNavigator();

type Props = { tabs: TabDefinition[]; centerAction?: ReactNode };

export function TabNavigator({ tabs, centerAction }: Props): ReactNode {
  const renderTabBar = (props: BottomTabBarProps): ReactNode => (
    <TabBar {...props} tabs={tabs} centerAction={centerAction} />
  );
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={renderTabBar}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
