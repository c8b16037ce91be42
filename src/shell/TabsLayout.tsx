import { Tabs } from 'expo-router/js-tabs';

import { useResumeSignIn } from '@/features/sign-in/useResumeSignIn';
import { FloatingBarHeightContext } from '@/ui';

import { TAB_BAR_HEIGHT, TabBar, TABS } from './TabBar';

export function TabsLayout() {
  useResumeSignIn();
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
