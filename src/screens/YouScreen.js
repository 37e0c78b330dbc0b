import { Screen, TabHeader } from '../components';
import { useRider } from '../data/rider';

export function YouScreen() {
  const rider = useRider();

  return <Screen header={<TabHeader title={rider.email} />} />;
}
