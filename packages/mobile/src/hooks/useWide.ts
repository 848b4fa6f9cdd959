// Whether the window is wide enough for the desk layout, or is a phone on its side.
import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;
const SIDEWAYS_AT = 520;

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Redraws only when what is read from the window changes. */
export const useWindowFact = <Fact>(read: () => Fact) =>
  useSyncExternalStore(subscribe, read);

const isWide = () => Dimensions.get('window').width >= WIDE_FROM;

function isSideways() {
  const { width, height } = Dimensions.get('window');
  return width > SIDEWAYS_AT && height < SIDEWAYS_AT;
}

export const useWide = () => useWindowFact(isWide);
export const useSideways = () => useWindowFact(isSideways);
