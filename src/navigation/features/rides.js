import { ManualRideScreen } from '../../screens/ManualRideScreen';
import { RideArchiveScreen } from '../../screens/RideArchiveScreen';
import { RideDetailScreen } from '../../screens/RideDetailScreen';
import { RidesScreen } from '../../screens/RidesScreen';

export const ridesNavigation = {
  screens: {
    Rides: { screen: RidesScreen, linking: 'rides' },
    RideDetail: { screen: RideDetailScreen, linking: 'rides/:rideId' },
    RideArchive: { screen: RideArchiveScreen, linking: 'ride-archives/:archiveId' },
    ManualRide: { screen: ManualRideScreen },
  },
};
