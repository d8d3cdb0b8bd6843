import NetInfo from '@react-native-community/netinfo';
import { proxy } from 'valtio';

export function createNetworkState(): { isOnline: boolean } {
  const network = proxy({ isOnline: true });
  // The default reachability check polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    network.isOnline = isConnected !== false;
  });
  return network;
}
