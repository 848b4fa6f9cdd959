// Turns addresses into screens, and keeps the address that the app opened at until after sign-in.
import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { pathsFor, type Home, type RootParams } from './rootRoutes';

export function useLinking(home: Home) {
  const openedAt = useRef<string | null>(undefined);

  const linking = useMemo<LinkingOptions<RootParams>>(
    () => ({
      prefixes: ['vanward://'],
      config: { screens: pathsFor(home) },
      getStateFromPath(path, config) {
        if (openedAt.current === undefined) openedAt.current = path;
        return (
          getStateFromPath(path, config) ??
          getStateFromPath(openedAt.current ?? path, config)
        );
      },
    }),
    [home]
  );

  const onReady = () => {
    if (home === 'Dispatcher' || home === 'Driver') openedAt.current = null;
  };
  return { linking, onReady };
}
