import NetInfo from '@react-native-community/netinfo';

/** Only a hint to try again: whether the server answers is what counts. */
export function createConnectivity(serverUrl) {
  // Left alone, netinfo probes a Google host, and reads an intranet as unreachable.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  return {
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
