import NetInfo from '@react-native-community/netinfo';

function addStatusListener(listener) {
  let wasOnline = null;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both flags are null until the first check ends; unknown counts as online.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    // NetInfo also reports changes of connection type and signal strength.
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}

export function createNetwork(apiUrl) {
  // configure() removes existing listeners, so it runs before any is added.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 5xx response is a server failure, not a missing connection.
    reachabilityTest: async () => true,
    // Android's own check reports whether Google is reachable, not apiUrl.
    useNativeReachability: false,
  });
  return { addStatusListener };
}
