// Whether the window is wide enough for the desk layout.
import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= WIDE_FROM;

export const useWide = () => useSyncExternalStore(subscribe, isWide);
