// The driver's screens: their parameters and addresses.
import type {
  NavigatorScreenParams,
  PathConfig,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DriverTabParams = {
  Today: undefined;
  Settings: undefined;
};

export type DriverStackParams = {
  Tabs: NavigatorScreenParams<DriverTabParams> | undefined;
  DriverTask: { taskId: string };
  Signature: { taskId: string };
  LoadVan: { date: string };
};

export type DriverScreenProps<Name extends keyof DriverStackParams> =
  NativeStackScreenProps<DriverStackParams, Name>;

export type DriverNavigation = NativeStackNavigationProp<DriverStackParams>;

export const driverPaths: PathConfig<DriverStackParams> = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Today: 'today', Settings: 'settings' } },
    DriverTask: 'stops/:taskId',
    Signature: 'stops/:taskId/sign',
    LoadVan: 'load/:date',
  },
};
