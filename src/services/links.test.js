import { Linking } from 'react-native';

import { createLinks } from './links';

const RETURN_LINK = 'leadout://connections?provider=strava&ticket=t1';

async function startLinks(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const links = createLinks();
  await jest.advanceTimersByTimeAsync(0);
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  return { links, openLink: url => handleUrlEvent({ url }) };
}

test('delivers the link that started the app to the first listener only', async () => {
  const { links } = await startLinks(RETURN_LINK);
  const listener = jest.fn();

  links.onAuthorizationReturn(listener)();
  links.onAuthorizationReturn(listener);

  expect(listener.mock.calls).toEqual([['provider=strava&ticket=t1']]);
});

test('ignores the links to other screens', async () => {
  const { links, openLink } = await startLinks(null);
  const listener = jest.fn();
  links.onAuthorizationReturn(listener);

  openLink('leadout://rides/r1');
  openLink(RETURN_LINK);

  expect(listener).toHaveBeenCalledTimes(1);
});
