import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDevApp } from './DevAppContext';
import { ChoiceRow, ControlButton, ControlRow, ControlValue, Panel } from './Panel';

const RETRY_INTERVAL_MS = 1500;
const TIERS = { Free: 'free', Premium: 'premium' };

/** Returns the response of a dev route. It retries until the route answers. */
function useDevResource(url) {
  const { devServer } = useDevApp();
  const [data, setData] = useState(null);
  const shouldFetch = data === null;

  useEffect(() => {
    if (!shouldFetch) {
      return undefined;
    }
    const fetchData = () =>
      devServer.get(url).then(
        response => setData(response.data),
        () => setData(null),
      );
    const interval = setInterval(fetchData, RETRY_INTERVAL_MS);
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

function selectCodeRequestId(state) {
  return Object.values(state.api.mutations).findLast(
    ({ endpointName, status }) => endpointName === 'requestCode' && status !== 'pending',
  )?.requestId;
}

function LatestMail() {
  const mail = useDevResource('/dev/mail');

  return mail && `${mail.code} for ${mail.to}`;
}

function SignInCodeRow() {
  const requestId = useSelector(selectCodeRequestId);

  return (
    <ControlRow label="Sign-in code">
      <ControlValue>
        {requestId ? <LatestMail key={requestId} /> : 'Enter any email in the app'}
      </ControlValue>
    </ControlRow>
  );
}

function TierRow() {
  const { devServer, rider } = useDevApp();

  return (
    <ChoiceRow
      label="Tier"
      options={TIERS}
      value={rider.tier}
      onChange={tier => devServer.put('/dev/tier', { email: rider.email, tier })}
    />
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
