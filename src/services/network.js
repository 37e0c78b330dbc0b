import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

// The default reachability check polls a Google address. Only the link state is needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  httpAdapter: axios.getAdapter('xhr'),
  openSocket: url => new WebSocket(url),

  /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
  onStatusChange: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
