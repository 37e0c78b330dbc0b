import { useNavigation } from '@react-navigation/native';
import { pick } from 'lodash-es';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';

const canEnterRide = ({ type, status, date }, today) =>
  type !== 'strength' && status !== 'done' && status !== 'skipped' && date <= today;

/** Lets a rider with no recording device complete a due workout as a manual ride. */
export function EnterRideRow({ workout, today }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  const openManualRide = () =>
    navigation.navigate('ManualRide', { workout: pick(workout, 'name', 'date', 'durationS') });

  if (!canEnterRide(workout, today)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={PencilLine}
        title={t('workout.enterRide')}
        subtitle={t('workout.enterRideDescription')}
        onPress={openManualRide}
      />
    </ListGroup>
  );
}
