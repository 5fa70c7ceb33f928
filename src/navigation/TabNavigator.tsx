import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MoreScreen } from '@/screens/account/MoreScreen';
import { OpenShiftsScreen } from '@/screens/bids/OpenShiftsScreen';
import { ClockScreen } from '@/screens/clock/ClockScreen';
import { RequestsScreen } from '@/screens/requests/RequestsScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="OpenShifts" component={OpenShiftsScreen} />
      <Tab.Screen name="Clock" component={ClockScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
