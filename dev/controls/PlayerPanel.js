import { useState, useSyncExternalStore } from 'react';

import { useServices } from '../../src/ServicesContext';
import { ChoiceRow, ControlRow, ControlValue, Panel } from './Panel';

const AVAILABILITIES = { On: 'on', Off: 'off', Denied: 'denied' };
const DEVICE_MODES = { Sending: 'sending', Silent: 'silent', Dropped: 'dropped' };
const DEVICE_IDS = {
  Trainer: 'trainer',
  Watch: 'watch',
  'Power meter': 'powerMeter',
  'Crank sensor': 'cadenceSensor',
};
const ERG_SUPPORT = { Supported: true, Unsupported: false };
const CADENCES = { Auto: null, Stop: 0, '30 rpm': 30, '78 rpm': 78, '90 rpm': 90, '110 rpm': 110 };
const POWERS = { Auto: null, '80 W': 80, '350 W': 350 };
const SPEEDS = { '1×': 1, '10×': 10, '60×': 60 };

export function PlayerPanel() {
  const { bluetooth, rideClock, speech } = useServices();
  const { availability, deviceModes, overrides, supportsErg } = useSyncExternalStore(
    bluetooth.store.subscribe,
    bluetooth.store.getState,
  );
  const utterances = useSyncExternalStore(speech.store.subscribe, speech.listUtterances);
  const [speed, setSpeed] = useState(rideClock.getSpeed);

  function changeSpeed(multiplier) {
    rideClock.setSpeed(multiplier);
    setSpeed(multiplier);
  }

  return (
    <Panel title="Player">
      <ChoiceRow
        label="Bluetooth"
        options={AVAILABILITIES}
        value={availability}
        onChange={bluetooth.setAvailability}
      />
      {Object.entries(DEVICE_IDS).map(([label, deviceId]) => (
        <ChoiceRow
          key={deviceId}
          label={label}
          options={DEVICE_MODES}
          value={deviceModes[deviceId]}
          onChange={mode => bluetooth.setDeviceMode(deviceId, mode)}
        />
      ))}
      <ChoiceRow
        label="Trainer ERG"
        options={ERG_SUPPORT}
        value={supportsErg}
        onChange={bluetooth.setErgSupport}
      />
      <ChoiceRow
        label="Cadence"
        options={CADENCES}
        value={overrides.cadence}
        onChange={cadence => bluetooth.overrideRider({ cadence })}
      />
      <ChoiceRow
        label="Power"
        options={POWERS}
        value={overrides.power}
        onChange={power => bluetooth.overrideRider({ power })}
      />
      <ChoiceRow label="Ride speed" options={SPEEDS} value={speed} onChange={changeSpeed} />
      <ControlRow label="Last spoken">
        <ControlValue>{utterances.at(-1) ?? 'Nothing yet'}</ControlValue>
      </ControlRow>
    </Panel>
  );
}
