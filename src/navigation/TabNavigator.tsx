import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LogScreen } from '@/screens/log/LogScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { useReminderNavigation } from '@/screens/plannedEvents/useReminderNavigation';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import { SyncBanner } from '@/screens/sync/SyncBanner';
import { useTheme } from '@/theme';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** Continues the selected tab's background behind the banner and the bar's rounded corners. */
function TabFooter(props: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const isTinted = props.state.routeNames[props.state.index] === 'Calendar';
  return (
    <View style={{ backgroundColor: isTinted ? colors.backgroundTinted : colors.background }}>
      <SyncBanner />
      <TabBar {...props} />
    </View>
  );
}

export function TabNavigator(): ReactNode {
  useReminderNavigation();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabFooter {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
