import { ConnectionsScreen } from '../../screens/ConnectionsScreen';

export const connectionsNavigation = {
  screens: { Connections: { screen: ConnectionsScreen, linking: 'connections' } },
};
