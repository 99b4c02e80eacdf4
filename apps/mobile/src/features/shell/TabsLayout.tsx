import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { HasTabBarContext } from '../../components/ui/Screen';
import { ResumeBar } from '../workout/ResumeBar';
import { TABS, TabBar } from './TabBar';

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ResumeBar />
      <TabBar {...props} />
    </>
  );
}

export function TabsLayout() {
  return (
    <HasTabBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}
