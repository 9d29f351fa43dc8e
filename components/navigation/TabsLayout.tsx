import { Tabs } from 'expo-router/js-tabs';

import { colors } from '@/constants/theme';

import { FloatingTabBar, TAB_NAMES } from './FloatingTabBar';

export function TabsLayout() {
  return (
    <Tabs
      backBehavior="none"
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
