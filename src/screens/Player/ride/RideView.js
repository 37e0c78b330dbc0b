import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Sheet } from '../../../components';
import { SensorPairing } from '../sensors/SensorPairing';
import { EndSheet } from './EndSheet';
import { RideLayout } from './RideLayout';
import { useForegroundService } from './useForegroundService';

export function RideView({ session, sensors }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);

  const confirmEnd = () => setOpenSheet('end');
  const closeSheet = () => setOpenSheet(null);

  useForegroundService(session.recording.workout.name);
  usePreventRemove(true, confirmEnd);
  useEffect(() => navigation.setOptions({ orientation: 'default' }), [navigation]);

  return (
    <>
      <RideLayout
        session={session}
        sensors={sensors}
        onSensorsPress={() => setOpenSheet('sensors')}
        onEndPress={confirmEnd}
      />
      <Sheet
        isOpen={openSheet === 'sensors'}
        title={t('sensors.title')}
        footer={<ActionButton label={t('common:actions.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <SensorPairing session={session} sensors={sensors} />
      </Sheet>
      <EndSheet session={session} isOpen={openSheet === 'end'} onClose={closeSheet} />
    </>
  );
}
