import { useEffect, useEffectEvent, useState } from 'react';

import { SensorManager } from '../../bluetooth/sensorManager';
import { usePlayerSettings } from '../../data/player';
import { useRecordingStorage } from '../../data/recordings';
import { isStrengthSession } from '../../player/recording';
import { RideSession } from '../../player/rideSession';
import { useServices } from '../../ServicesContext';
import { usePlayCue } from './usePlayCue';

/** Runs a RideSession and its sensors for as long as the component is mounted. */
export function useRideSession(recording) {
  const { bluetooth, keepAwake, rideClock: clock } = useServices();
  const recordingStorage = useRecordingStorage();
  const [settings] = usePlayerSettings();
  const playCue = useEffectEvent(usePlayCue());
  const [sensors] = useState(() => new SensorManager({ bluetooth, clock }));
  const [session] = useState(
    () => new RideSession({ recording, recordingStorage, sensors, clock }),
  );

  useEffect(() => {
    keepAwake.activate();
    session.open({ onCue: cue => playCue(cue, session.recording.workout) });
    return () => {
      keepAwake.deactivate();
      session.close();
    };
  }, [keepAwake, session]);

  useEffect(() => {
    if (isStrengthSession(session.recording.workout)) {
      return undefined;
    }
    sensors.open();
    return () => sensors.close();
  }, [sensors, session]);

  useEffect(() => {
    sensors.setPairedSensors(settings.pairedSensors);
    session.applySettings(settings);
  }, [sensors, session, settings]);

  return { session, sensors };
}
