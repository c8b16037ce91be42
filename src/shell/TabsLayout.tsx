import { Tabs } from 'expo-router/js-tabs';

import { FloatingBarHeightContext } from '@/ui';

import { TAB_BAR_HEIGHT, TabBar, TABS } from './TabBar';

export function TabsLayout() {
  return (
    <FloatingBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </FloatingBarHeightContext>
  );
}
