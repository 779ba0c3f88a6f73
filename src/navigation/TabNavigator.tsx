import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../hooks/useSession';
import { AccountScreen } from '../screens/AccountScreen';
import { AppointmentsScreen } from '../screens/AppointmentsScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { InsightsScreen } from '../screens/InsightsScreen';
import { createTabIcon, FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useSessionStore('inboxCounts', (state) => state.counts.unread);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          title: t('tabs.inbox'),
          tabBarBadge: unreadCount,
          tabBarIcon: createTabIcon('inbox', 'inbox-outline'),
        }}
      />
      <Tab.Screen
        name="Appointments"
        component={AppointmentsScreen}
        options={{
          title: t('tabs.appointments'),
          tabBarIcon: createTabIcon('calendar-month', 'calendar-month-outline'),
        }}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={{ title: t('tabs.insights'), tabBarIcon: createTabIcon('chart-box', 'chart-box-outline') }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{
          title: t('tabs.account'),
          tabBarIcon: createTabIcon('account-circle', 'account-circle-outline'),
        }}
      />
    </Tab.Navigator>
  );
}
