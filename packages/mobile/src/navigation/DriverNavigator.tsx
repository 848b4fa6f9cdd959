// The driver's screens.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import ScreenFrame from '../components/layout/ScreenFrame';
import SettingsScreen from '../screens/account/SettingsScreen';
import type { DriverStackParams, DriverTabParams } from './driverRoutes';
import { roleFrame } from './frame/roleFrame';

const Stack = createNativeStackNavigator<DriverStackParams>();
const Tab = createBottomTabNavigator<DriverTabParams>();

const frame = roleFrame([
  { name: 'Today', icon: Route },
  { name: 'Settings', icon: Settings },
]);

function DriverTabs() {
  return (
    <Tab.Navigator {...frame.tabs}>
      <Tab.Screen name="Today">
        {() => <ScreenFrame title="Today" />}
      </Tab.Screen>
      <Tab.Screen name="Settings">{() => <SettingsScreen />}</Tab.Screen>
    </Tab.Navigator>
  );
}

export default function DriverNavigator() {
  return (
    <Stack.Navigator {...frame.stack}>
      <Stack.Screen name="Tabs" component={DriverTabs} />
    </Stack.Navigator>
  );
}
