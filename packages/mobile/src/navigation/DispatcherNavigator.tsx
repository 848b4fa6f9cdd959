// The dispatcher's screens. Dispatch comes with them, and each other is loaded when first opened.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';
import SearchProvider from '../components/search/SearchProvider';
import { useLocale } from '../hooks/useLocale';
import { useWide } from '../hooks/useWide';
import DispatchScreen from '../screens/dispatcher/dispatch/DispatchScreen';
import { openBoard } from '../store/board/openBoard';
import { useAppDispatch } from '../store/hooks';
import type {
  DispatcherStackParams,
  DispatcherTabParams,
} from './dispatcherRoutes';
import { lazyScreen } from './frame/lazyScreen';
import { roleFrame } from './frame/roleFrame';

const CalendarScreen = lazyScreen(
  () => import('../screens/dispatcher/calendar/CalendarScreen')
);
const ClientsScreen = lazyScreen(
  () => import('../screens/dispatcher/clients/ClientsScreen')
);
const ClientDetailScreen = lazyScreen(
  () => import('../screens/dispatcher/clients/detail/ClientDetailScreen')
);
const ClosedDaysScreen = lazyScreen(
  () => import('../screens/dispatcher/clients/closed/ClosedDaysScreen')
);
const ImportClientsScreen = lazyScreen(
  () => import('../screens/dispatcher/clients/import/ImportClientsScreen')
);
const AnalyticsScreen = lazyScreen(
  () => import('../screens/dispatcher/analytics/AnalyticsScreen')
);
const FigureTasksScreen = lazyScreen(
  () => import('../screens/dispatcher/analytics/FigureTasksScreen')
);
const TeamScreen = lazyScreen(
  () => import('../screens/dispatcher/team/TeamScreen')
);
const SettingsScreen = lazyScreen(
  () => import('../screens/dispatcher/settings/DispatcherSettingsScreen')
);
const TaskEditorScreen = lazyScreen(
  () => import('../screens/dispatcher/editor/TaskEditorScreen')
);
const TaskDetailScreen = lazyScreen(
  () => import('../screens/dispatcher/detail/TaskDetailScreen')
);
const PlanDayScreen = lazyScreen(
  () => import('../screens/dispatcher/plan/PlanDayScreen')
);
const TellClientsScreen = lazyScreen(
  () => import('../screens/dispatcher/tell/TellClientsScreen')
);
const MessageSettingsScreen = lazyScreen(
  () => import('../screens/dispatcher/settings/messages/MessageSettingsScreen')
);
const LearningScreen = lazyScreen(
  () => import('../screens/dispatcher/settings/learning/LearningScreen')
);
const ImportScreen = lazyScreen(
  () => import('../screens/dispatcher/import/ImportScreen')
);

const Stack = createNativeStackNavigator<DispatcherStackParams>();
const Tab = createBottomTabNavigator<DispatcherTabParams>();

const frame = roleFrame([
  { screen: 'Dispatch', label: () => t('Dispatch'), icon: MapIcon },
  { screen: 'Calendar', label: () => t('Calendar'), icon: CalendarDays },
  {
    screen: 'Clients',
    label: () => t('Clients'),
    icon: BookUser,
    extra: 'clients',
  },
  { screen: 'Analytics', label: () => t('Analytics'), icon: ChartColumn },
  { screen: 'Team', label: () => t('Team'), icon: Users },
  { screen: 'Settings', label: () => t('Settings'), icon: Settings },
]);

const withSearch: typeof frame.stack.layout = stack => (
  <SearchProvider
    onOpenTask={taskId => stack.navigation.navigate('TaskDetail', { taskId })}
  >
    {frame.stack.layout(stack)}
  </SearchProvider>
);

/** Leaves the screen that opened it in view. */
const SIDE_PANEL = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
} as const;

function DispatcherTabs() {
  useLocale();
  return (
    <Tab.Navigator {...frame.tabs}>
      <Tab.Screen name="Dispatch" component={DispatchScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export default function DispatcherNavigator() {
  useLocale();
  const wide = useWide();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(openBoard()), [dispatch]);
  return (
    <Stack.Navigator {...frame.stack} layout={withSearch}>
      <Stack.Screen name="Tabs" component={DispatcherTabs} />
      <Stack.Screen
        name="NewTask"
        component={TaskEditorScreen}
        options={{ title: t('New task') }}
      />
      <Stack.Screen
        name="EditTask"
        component={TaskEditorScreen}
        options={{ title: t('Edit task') }}
      />
      <Stack.Screen
        name="TaskDetail"
        component={TaskDetailScreen}
        options={{ title: t('Task'), ...(wide && SIDE_PANEL) }}
      />
      <Stack.Screen
        name="ClientDetail"
        component={ClientDetailScreen}
        options={{ title: t('Client'), ...(wide && SIDE_PANEL) }}
      />
      <Stack.Screen
        name="ClosedDays"
        component={ClosedDaysScreen}
        options={{ title: t('Closed days'), ...(wide && SIDE_PANEL) }}
      />
      <Stack.Screen
        name="ImportClients"
        component={ImportClientsScreen}
        options={{ title: t('Import clients') }}
      />
      <Stack.Screen
        name="FigureTasks"
        component={FigureTasksScreen}
        options={{ title: t('Analytics') }}
      />
      <Stack.Screen
        name="PlanDay"
        component={PlanDayScreen}
        options={{ title: t('Plan day') }}
      />
      <Stack.Screen
        name="TellClients"
        component={TellClientsScreen}
        options={{ title: t('Tell clients') }}
      />
      <Stack.Screen
        name="MessageSettings"
        component={MessageSettingsScreen}
        options={{ title: t('Messages and tracking') }}
      />
      <Stack.Screen
        name="Learning"
        component={LearningScreen}
        options={{ title: t('Learnt times') }}
      />
      <Stack.Screen
        name="Import"
        component={ImportScreen}
        options={{ title: t('Import') }}
      />
    </Stack.Navigator>
  );
}
