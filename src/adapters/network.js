import NetInfo from '@react-native-community/netinfo';

/** An unknown state (null) counts as connected, so requests are attempted. */
function isConnectedState({ isConnected }) {
  return isConnected !== false;
}

export function createNetwork() {
  // By default, netinfo polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: () => NetInfo.fetch().then(isConnectedState),

    /** netinfo also calls `handler` once with the current state. */
    onConnectionChange: handler =>
      NetInfo.addEventListener(state => handler(isConnectedState(state))),
  };
}
