import { useEffect, useState } from 'react';

import { useDevApp } from './DevAppContext';
import { ControlButton, ControlRow, ControlValue, Panel } from './parts';

const POLL_INTERVAL_MS = 1500;
const TIER_LABELS = { free: 'Free', premium: 'Premium' };

/** Returns the response of a dev route. It retries until the API, which starts last, answers. */
function useDevResource(url, { isPolled = false } = {}) {
  const { devServer } = useDevApp();
  const [data, setData] = useState(null);
  const shouldFetch = isPolled || data === null;

  useEffect(() => {
    if (!shouldFetch) {
      return undefined;
    }
    const fetchData = () =>
      devServer.get(url).then(
        response => setData(response.data),
        () => setData(null),
      );
    const interval = setInterval(fetchData, POLL_INTERVAL_MS);
    fetchData();
    return () => clearInterval(interval);
  }, [devServer, shouldFetch, url]);

  return data;
}

function DemoRiderRows() {
  const { devServer, rider, signIn } = useDevApp();
  const demoRiders = useDevResource('/dev/riders');

  async function signInAs(email) {
    const { data } = await devServer.post('/dev/sign-in', { email });
    await signIn(data.accessToken);
  }

  if (!demoRiders) {
    return <ControlValue>Waiting for the API…</ControlValue>;
  }
  return demoRiders.items.map(({ email, name, description }) => (
    <ControlRow key={email} label={name}>
      <ControlButton
        label="Use"
        isSelected={email === rider?.email}
        onPress={() => signInAs(email)}
      />
      <ControlValue>{description}</ControlValue>
    </ControlRow>
  ));
}

function SignInCodeRow() {
  const mail = useDevResource('/dev/mail', { isPolled: true });

  return (
    <ControlRow label="Latest code">
      <ControlValue>{mail ? `${mail.code} for ${mail.to}` : 'No email yet'}</ControlValue>
    </ControlRow>
  );
}

function TierRow() {
  const { devServer, rider } = useDevApp();

  return (
    <ControlRow label="Tier">
      {Object.entries(TIER_LABELS).map(([tier, label]) => (
        <ControlButton
          key={tier}
          label={label}
          isSelected={tier === rider.tier}
          onPress={() => devServer.put('/dev/tier', { email: rider.email, tier })}
        />
      ))}
    </ControlRow>
  );
}

export function AccountPanel() {
  const { rider } = useDevApp();

  return (
    <Panel title="Riders">
      <DemoRiderRows />
      {rider ? <TierRow /> : <SignInCodeRow />}
    </Panel>
  );
}
