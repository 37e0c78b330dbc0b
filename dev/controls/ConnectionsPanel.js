import { useState } from 'react';

import { useDevApp } from './DevAppContext';
import { ChoiceRow, ControlButton, ControlRow, ControlValue, Panel } from './Panel';

const PROVIDERS = { Strava: 'strava', Garmin: 'garmin', Wahoo: 'wahoo' };
const FAULTS = { Works: null, 'Fails (500)': 'server_error', 'Limits (429)': 'rate_limit' };

function PlatformControls({ provider }) {
  const { devServer, rider } = useDevApp();
  const [calendarText, setCalendarText] = useState(null);

  const url = `/dev/platforms/${provider}`;
  const options = { params: { email: rider.email } };

  const runControl = (control, body = {}) => devServer.post(`${url}/${control}`, body, options);

  async function showCalendar() {
    const { data } = await devServer.get(`${url}/calendar`, options);
    setCalendarText(data.items.map(({ date, name }) => `${date}  ${name}`).join('\n') || 'Empty');
  }

  return (
    <>
      <ControlRow label="Account">
        <ControlButton label="Send a ride" onPress={() => runControl('rides')} />
        <ControlButton label="Expire token" onPress={() => runControl('expiry')} />
        <ControlButton label="Revoke access" onPress={() => runControl('revocation')} />
      </ControlRow>
      <ControlRow label="API">
        {Object.entries(FAULTS).map(([label, fault]) => (
          <ControlButton key={label} label={label} onPress={() => runControl('fault', { fault })} />
        ))}
      </ControlRow>
      {provider !== 'strava' && (
        <ControlRow label="Calendar">
          <ControlButton label="Show" onPress={showCalendar} />
          {calendarText && <ControlValue>{calendarText}</ControlValue>}
        </ControlRow>
      )}
    </>
  );
}

export function ConnectionsPanel() {
  const { rider } = useDevApp();
  const [selectedProvider, setSelectedProvider] = useState('garmin');

  if (!rider) {
    return null;
  }
  return (
    <Panel title="Platforms">
      <ChoiceRow
        label="Platform"
        options={PROVIDERS}
        value={selectedProvider}
        onChange={setSelectedProvider}
      />
      <PlatformControls key={`${rider.email}/${selectedProvider}`} provider={selectedProvider} />
    </Panel>
  );
}
