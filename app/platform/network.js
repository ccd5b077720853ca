import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability check polls a Google URL. configure() discards existing listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isInternetReachable is always false on iOS while the reachability check is disabled.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected))
  };
}
