// The app's outermost screens, and which of them an account leads to.
import type {
  NavigatorScreenParams,
  PathConfigMap,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Account } from '@vanward/shared';
import {
  dispatcherPaths,
  type DispatcherStackParams,
} from './dispatcherRoutes';
import { driverPaths, type DriverStackParams } from './driverRoutes';

export const APP_SCHEME = 'vanward://';

/** What a mailed link or an invite says. */
export type SignInParams = { email?: string; link?: string; server?: string };

export type RootParams = {
  SignIn: SignInParams | undefined;
  SwitchAccount: SignInParams | undefined;
  Welcome: undefined;
  Dispatcher: NavigatorScreenParams<DispatcherStackParams>;
  Driver: NavigatorScreenParams<DriverStackParams>;
  Tracking: { token: string };
  OptOut: { token: string };
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;

export type Home = Exclude<
  keyof RootParams,
  'Tracking' | 'OptOut' | 'SwitchAccount'
>;

/* eslint-disable words/untranslated -- These name routes. */
export function homeOf(account: Account | null): Home {
  if (!account) return 'SignIn';
  if (!account.member || account.welcomeFrom !== null) return 'Welcome';
  return account.member.role === 'driver' ? 'Driver' : 'Dispatcher';
}
/* eslint-enable words/untranslated */

const HOME_PATHS = {
  SignIn: { path: 'sign-in', alias: ['join'] },
  Welcome: 'welcome',
  Dispatcher: dispatcherPaths,
  Driver: driverPaths,
} satisfies PathConfigMap<RootParams>;

const CLIENT_PATHS = { Tracking: 'track/:token', OptOut: 'opt-out/:token' };

export const isClientPage = (path: string) =>
  Object.values(CLIENT_PATHS).some(pattern =>
    path.startsWith(`/${pattern.replace(':token', '')}`)
  );

/** Only one home's addresses exist at a time; any other address leads to that home. */
export const pathsFor = (home: Home): PathConfigMap<RootParams> => ({
  [home]: HOME_PATHS[home],
  ...(home !== 'SignIn' && { SwitchAccount: HOME_PATHS.SignIn }),
  ...CLIENT_PATHS,
});
