// Mounts the screens that suit who is signed in, and loads no other role's code.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from '@vanward/shared';
import { useMemo } from 'react';
import { useLocale } from '../hooks/useLocale';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { clientPageLeft } from '../store/locale/localeSlice';
import { selectAccount } from '../store/session/sessionSlice';
import { useTheme } from '../theme/useTheme';
import { lazyScreen } from './frame/lazyScreen';
import { plainStack } from './frame/plainStack';
import { homeOf, type RootParams } from './rootRoutes';
import { useLinking } from './useLinking';

const SignInScreen = lazyScreen(
  () => import('../screens/auth/signIn/SignInScreen')
);
const WelcomeScreen = lazyScreen(
  () => import('../screens/auth/welcome/WelcomeScreen')
);
const SwitchAccountScreen = lazyScreen(
  () => import('../screens/auth/SwitchAccountScreen')
);
const TrackingScreen = lazyScreen(
  () => import('../screens/tracking/TrackingScreen')
);
const OptOutScreen = lazyScreen(
  () => import('../screens/tracking/OptOutScreen')
);
const DispatcherNavigator = lazyScreen(() => import('./DispatcherNavigator'));
const DriverNavigator = lazyScreen(() => import('./DriverNavigator'));

const Stack = createNativeStackNavigator<RootParams>();

const homeScreens = () => ({
  SignIn: (
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ title: t('Sign in') }}
    />
  ),
  Welcome: (
    <Stack.Screen
      name="Welcome"
      component={WelcomeScreen}
      options={{ title: t('Welcome') }}
    />
  ),
  Dispatcher: (
    <Stack.Screen name="Dispatcher" component={DispatcherNavigator} />
  ),
  Driver: <Stack.Screen name="Driver" component={DriverNavigator} />,
});

// Its own titles miss screens that load lazily, so `ScreenBoundary` sets them.
const documentTitle = { enabled: false };

export default function RootNavigator() {
  useLocale();
  const dispatch = useAppDispatch();
  const home = useAppSelector(state => homeOf(selectAccount(state)));
  const email = useAppSelector(state => selectAccount(state)?.email);
  const visit = `${home} ${email}`;
  const { container, carryInvite } = useLinking(home, visit);
  const { dark, colours } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colours.page },
    }),
    [dark, colours]
  );
  return (
    <NavigationContainer
      key={visit}
      theme={theme}
      documentTitle={documentTitle}
      {...container}
    >
      <Stack.Navigator
        {...plainStack}
        screenListeners={({ route: { name } }) => ({
          focus() {
            if (name !== 'Tracking' && name !== 'OptOut')
              dispatch(clientPageLeft());
          },
        })}
      >
        {homeScreens()[home]}
        <Stack.Screen
          name="SwitchAccount"
          options={{ title: t('Switch account') }}
        >
          {props => <SwitchAccountScreen {...props} onCarry={carryInvite} />}
        </Stack.Screen>
        <Stack.Screen
          name="Tracking"
          component={TrackingScreen}
          options={{ title: t('Tracking') }}
        />
        <Stack.Screen
          name="OptOut"
          component={OptOutScreen}
          options={{ title: t('Messages') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
