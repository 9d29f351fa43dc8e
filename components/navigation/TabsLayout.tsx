import { Tabs } from 'expo-router/js-tabs';

import { colors } from '@/constants/theme';

import { ProjectTabBar, TAB_NAMES } from './ProjectTabBar';

export function TabsLayout() {
  return (
    <Tabs
      backBehavior="none"
      tabBar={(props) => <ProjectTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
