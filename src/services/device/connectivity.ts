import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types/system';

// `isInternetReachable` is not used: it reports whether a Google host answers, which is false on
// slow links that still reach our server. Failed requests report the remaining outages.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
