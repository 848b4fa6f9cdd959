// The props that give a role's stack and tabs their rail, bottom tabs and screen boundaries.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import BottomTabs from './BottomTabs';
import type { Destination } from './DestinationLink';
import { plainStack } from './plainStack';
import RailFrame from './RailFrame';
import type { ScreenBoundaryProps } from './ScreenBoundary';
import TabScene from './TabScene';

interface StackLayout {
  children: ReactNode;
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

/** The stack's first screen must be `Tabs`, which holds the destinations. */
export const roleFrame = (destinations: readonly Destination[]) => ({
  stack: {
    ...plainStack,
    layout: ({ state, navigation, children }: StackLayout) => (
      <RailFrame
        destinations={destinations}
        current={
          getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ??
          destinations[0]?.screen
        }
        covered={state.index > 0}
        onChoose={screen =>
          navigation.navigate('Tabs', { screen, merge: true }, { pop: true })
        }
      >
        {children}
      </RailFrame>
    ),
  },
  tabs: {
    screenOptions: ({ route }: Pick<ScreenBoundaryProps, 'route'>) => ({
      ...plainStack.screenOptions,
      title: destinations.find(({ screen }) => screen === route.name)?.label(),
    }),
    backBehavior: 'fullHistory' as const,
    screenLayout: (props: ScreenBoundaryProps) => <TabScene {...props} />,
    tabBar: (props: BottomTabBarProps) => (
      <BottomTabs {...props} destinations={destinations} />
    ),
  },
});
