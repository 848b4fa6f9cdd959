// Turns addresses into screens, and keeps what the app was opened for while the account changes.
import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import {
  APP_SCHEME,
  pathsFor,
  type Home,
  type RootParams,
  type SignInParams,
} from './rootRoutes';

/** A screen lies over the tab with which its address begins, so /clients/import closes to Clients. */
const screensAt: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const stack = state?.routes[0]?.state?.routes ?? [];
  const [firstPart = ''] = /[^/?]+/.exec(path) ?? [];
  const tab = getStateFromPath(`/${firstPart}`, config)?.routes[0]?.state
    ?.routes[0];
  if (tab && stack.length > 1) stack[0] = tab;
  return state;
};

/** `visit` changes whenever the screens start afresh. */
export function useLinking(home: Home, visit: string) {
  const openedAt = useRef<string | null>(undefined);
  const readyFor = useRef(visit);
  const [invite, carryInvite] = useState<SignInParams>();

  const linking = useMemo<LinkingOptions<RootParams>>(
    () => ({
      prefixes: [APP_SCHEME],
      config: { screens: pathsFor(home) },
      getStateFromPath(path, config) {
        if (openedAt.current === undefined) openedAt.current = path;
        if (readyFor.current === visit) return screensAt(path, config);
        // The account has just changed, so a sign-in link has done its work.
        return [path, openedAt.current ?? path]
          .map(address => screensAt(address, config))
          .find(state => state && state.routes[0]?.name !== 'SwitchAccount');
      },
    }),
    [home, visit]
  );

  const onReady = () => {
    readyFor.current = visit;
    carryInvite(undefined);
    if (home === 'Dispatcher' || home === 'Driver') openedAt.current = null;
  };
  const initialState =
    invite && home === 'SignIn'
      ? { routes: [{ name: home, params: invite }] }
      : undefined;
  return { container: { linking, initialState, onReady }, carryInvite };
}
