// Whether the phone has a network.
import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

// The library's own probe would call Google; the app's poll already tests the server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // Null means unknown, which is no reason to stop trying.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false)
    ),
};
