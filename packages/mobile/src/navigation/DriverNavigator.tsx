// The driver's screens. They load as one, since any may be needed offline.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from '@vanward/shared';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { useLocale } from '../hooks/useLocale';
import DriverSessionGate from '../screens/driver/DriverSessionGate';
import LoadVanScreen from '../screens/driver/loading/LoadVanScreen';
import DriverSettingsScreen from '../screens/driver/settings/DriverSettingsScreen';
import SignatureScreen from '../screens/driver/signature/SignatureScreen';
import DriverTaskScreen from '../screens/driver/task/DriverTaskScreen';
import TodayScreen from '../screens/driver/today/TodayScreen';
import { useAnnouncements } from '../screens/driver/useAnnouncements';
import type {
  DriverScreenProps,
  DriverStackParams,
  DriverTabParams,
} from './driverRoutes';
import { roleFrame } from './frame/roleFrame';

const Stack = createNativeStackNavigator<DriverStackParams>();
const Tab = createBottomTabNavigator<DriverTabParams>();

const frame = roleFrame([
  { screen: 'Today', label: () => t('Today'), icon: Route },
  { screen: 'Settings', label: () => t('Settings'), icon: Settings },
]);

function DriverTabs({ route }: DriverScreenProps<'Tabs'>) {
  useLocale();
  useAnnouncements(getFocusedRouteNameFromRoute(route) !== 'Settings');
  return (
    <Tab.Navigator {...frame.tabs}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Settings" component={DriverSettingsScreen} />
    </Tab.Navigator>
  );
}

export default function DriverNavigator() {
  useLocale();
  return (
    <DriverSessionGate>
      <Stack.Navigator {...frame.stack}>
        <Stack.Screen name="Tabs" component={DriverTabs} />
        <Stack.Screen
          name="DriverTask"
          component={DriverTaskScreen}
          getId={({ params }) => params.taskId}
          options={{ title: t('Task') }}
        />
        <Stack.Screen
          name="LoadVan"
          component={LoadVanScreen}
          options={{ title: t('Load the van') }}
        />
        {/* A stroke from the pad's edge must not swipe the screen away. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ title: t('Signature'), gestureEnabled: false }}
        />
      </Stack.Navigator>
    </DriverSessionGate>
  );
}
