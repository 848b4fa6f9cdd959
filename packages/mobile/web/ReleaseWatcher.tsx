// Keeps the app on the device for offline use, and offers each new release when it is ready.
import { HOUR_MS, languageOf, t } from '@vanward/shared';
import { useEffect, useRef, useState } from 'react';
import { registerSW } from 'virtual:pwa-register';
import { useToast, type UiAction } from '../src/components/ui';
import { useDevice } from '../src/device/DeviceProvider';
import { homeOf } from '../src/navigation/rootRoutes';
import { useAppSelector } from '../src/store/hooks';
import { memberLocale } from '../src/store/locale/localeSlice';
import { selectAccount } from '../src/store/session/sessionSlice';
import type { PartsMessage } from './worker/names';

/** Storing the whole app would compete with Dispatch's own files. A driver may soon lose the network, and cannot wait. */
const BOARD_FIRST_MS = 2000;

export default function ReleaseWatcher() {
  const toast = useToast();
  const home = useAppSelector(state => homeOf(selectAccount(state)));
  const device = useDevice();
  const language = useAppSelector(state =>
    languageOf(memberLocale(selectAccount(state), device))
  );
  // A client who follows a tracking link has no use for the whole app.
  const signedIn = home !== 'SignIn';
  const registered = useRef(false);
  const [update, setUpdate] = useState<UiAction>();
  useEffect(() => {
    if (!signedIn || registered.current) return;
    const timer = setTimeout(
      register,
      home === 'Dispatcher' ? BOARD_FIRST_MS : 0
    );
    return () => clearTimeout(timer);

    function register() {
      registered.current = true;
      const switchRelease = registerSW({
        // Reloading unasked could cost a half-typed task.
        onNeedRefresh: () =>
          setUpdate({
            label: t('Update', { context: 'verb' }),
            onPress: () => switchRelease(),
          }),
        onRegisteredSW: (_, registration) =>
          setInterval(
            () => registration?.update().catch(() => undefined),
            HOUR_MS
          ),
      });
    }
  }, [home, signedIn]);

  // Offered again to whoever comes next, as toasts end with their session.
  useEffect(() => {
    if (update && home !== 'SignIn')
      toast({
        message: t('A new version of Vanward is ready'),
        tone: 'info',
        lasting: true,
        action: update,
      });
  }, [home, toast, update]);

  useEffect(() => {
    if (home !== 'Dispatcher' && home !== 'Driver') return;
    const message: PartsMessage = {
      neededParts: home === 'Driver' ? [language] : [language, 'dispatcher'],
    };
    // A page on plain HTTP has no service worker.
    void navigator.serviceWorker?.ready.then(({ active, waiting }) => {
      active?.postMessage(message);
      // The next release may take over while there is no network.
      waiting?.postMessage(message);
    });
  }, [home, language, update]);
  return null;
}
