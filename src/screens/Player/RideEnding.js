import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPlaceholder, LoadingPlaceholder, Screen } from '../../components';
import { useRecordingStorage } from '../../data/recordings';
import { useSaveRecording } from './useSaveRecording';

/** Saves or deletes the recording of a session that has ended, and then leaves the player. */
export function RideEnding({ session, isDiscarded }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const { deleteRecording } = useRecordingStorage();
  const saveRecording = useSaveRecording();
  const [hasFailed, setHasFailed] = useState(false);

  const leavePlayer = async () => {
    await session.close();
    const { recording } = session;
    const shouldSave = !isDiscarded && recording.samples.length > 0;
    const nextRoute = await (shouldSave ? saveRecording(recording) : deleteRecording(recording.id));
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  };
  const attemptLeave = () => leavePlayer().catch(() => setHasFailed(true));
  const handleMount = useEffectEvent(attemptLeave);

  useEffect(() => {
    handleMount();
  }, []);

  return (
    <Screen>
      {hasFailed ? (
        <ErrorPlaceholder
          title={t('end.saveFailedTitle')}
          message={t('end.saveFailedMessage')}
          onRetry={attemptLeave}
        />
      ) : (
        <LoadingPlaceholder variant="detail" />
      )}
    </Screen>
  );
}
