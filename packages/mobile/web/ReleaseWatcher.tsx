// Keeps the app on the device for offline use, and offers each new release when it is ready.
import { HOUR_MS } from '@vanward/shared';
import { useEffect } from 'react';
import { registerSW } from 'virtual:pwa-register';
import { useToast } from '../src/components/ui';

export default function ReleaseWatcher() {
  const toast = useToast();
  useEffect(() => {
    const switchRelease = registerSW({
      // Reloading unasked could cost a half-typed task.
      onNeedRefresh: () =>
        toast({
          message: 'A new version of Vanward is ready',
          tone: 'info',
          lasting: true,
          action: { label: 'Update', onPress: () => switchRelease() },
        }),
      onRegisteredSW: (_, registration) =>
        setInterval(
          () => registration?.update().catch(() => undefined),
          HOUR_MS
        ),
    });
  }, [toast]);
  return null;
}
