// Gives the browser's Back to whatever lies over the screen, as a phone's Back button does.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export function useBrowserBack(topmost: boolean, onBack: () => void) {
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    // A second Back in a row cannot be held, and then no layer may outlive its screen.
    if (topmost || !event.cancelable) onBack();
  });
  const handleLeft = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    const { navigation } = window as Partial<Window>;
    if (navigation)
      navigation.addEventListener('navigate', handleNavigate, listening);
    else window.addEventListener('popstate', () => handleLeft(), listening);
    return () => listening.abort();
  }, []);
}
