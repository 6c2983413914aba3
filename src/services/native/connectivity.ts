import type NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../deviceServices';

export const createConnectivity = (
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  apiUrl: string,
): Connectivity => {
  // By default, netinfo polls a Google server on iOS and trusts the system's check on Android.
  netInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    // Each field is null while unknown, which must not hold back a request.
    subscribe: listener =>
      netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
