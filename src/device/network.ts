import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkState } from '../types/device';
import { createObservable } from '../utils/observable';

export function createNetworkState(): NetworkState {
  const network = createObservable<'online' | 'offline'>('online');
  // The default reachability probe is an HTTP request to a Google server.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) =>
    network.setState(isConnected === false ? 'offline' : 'online')
  );
  return network;
}
