import { format } from 'date-fns';
import { secondsInDay, secondsInHour, secondsInWeek } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../src/ServicesContext';
import { useDevApp } from './DevAppContext';
import { ControlButton, ControlRow, ControlValue, Panel } from './Panel';

const STEPS_S = { '+1 h': secondsInHour, '+1 day': secondsInDay, '+1 week': secondsInWeek };

function subscribeToSeconds(onChange) {
  const interval = setInterval(onChange, 1000);
  return () => clearInterval(interval);
}

export function ClockPanel() {
  const { clock } = useServices();
  const { devServer, refetchQueries } = useDevApp();
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    format(clock.now(), 'EEEE d MMMM yyyy, HH:mm'),
  );

  async function setOffset(offsetS) {
    await devServer.put('/dev/clock', { offsetS });
    await clock.setOffset(offsetS);
    refetchQueries();
  }

  return (
    <Panel title="Server">
      <ControlRow label="Time">
        <ControlValue>{time}</ControlValue>
      </ControlRow>
      <ControlRow label="Clock offset">
        {Object.entries(STEPS_S).map(([label, stepS]) => (
          <ControlButton
            key={label}
            label={label}
            onPress={() => setOffset(clock.getOffset() + stepS)}
          />
        ))}
        <ControlButton label="Reset" onPress={() => setOffset(0)} />
      </ControlRow>
      <ControlRow label="Periodic jobs">
        <ControlButton label="Run jobs" onPress={() => devServer.post('/dev/jobs/run')} />
      </ControlRow>
    </Panel>
  );
}
