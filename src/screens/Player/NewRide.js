import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, QueryContent, Screen, StackHeader } from '../../components';
import { usePlayableWorkout } from '../../data/player';
import { createRecording } from '../../player/recording';
import { Player } from './Player';

export function NewRide({ workoutId, testKind }) {
  const { t } = useTranslation('player');
  const query = usePlayableWorkout({ workoutId, testKind });
  // The recording copies the workout once, so a plan change cannot alter a ride in progress.
  const [recording, setRecording] = useState(null);
  if (!recording && query.data) {
    setRecording(createRecording(nanoid(), query.data));
  }

  if (recording) {
    return <Player recording={recording} />;
  }

  return (
    <Screen header={<StackHeader isModal />}>
      <QueryContent
        query={query}
        errorTitle={t('setup.errorTitle')}
        skeleton={<LoadingPlaceholder variant="detail" />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
