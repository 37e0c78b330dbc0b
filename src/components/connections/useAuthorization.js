import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useFinishAuthorizationMutation,
  useStartAuthorizationMutation,
} from '../../data/connections';
import { zProvider } from '../../data/generated/schemas';
import { useServices } from '../../ServicesContext';
import { useResultToast, useToast } from '..';

/** Opens a platform's consent page, and finishes the connection when the browser links back. */
export function useAuthorization() {
  const { t } = useTranslation('connections');
  const { haptics, links } = useServices();
  const showToast = useToast();
  const reportResult = useResultToast();
  const [startAuthorization, startRequest] = useStartAuthorizationMutation();
  const [finishAuthorization, finishRequest] = useFinishAuthorizationMutation();

  const handleReturn = useEffectEvent(async query => {
    const params = new URLSearchParams(query);
    const { data: provider } = zProvider.safeParse(params.get('provider'));
    if (!provider) {
      return;
    }
    const name = t(`names.${provider}`);
    if (!params.has('ticket')) {
      const key = params.get('error') === 'denied' ? 'connect.denied' : 'connect.expired';
      showToast({ tone: 'warning', message: t(key, { name }) });
      return;
    }
    const { data } = await reportResult(
      finishAuthorization({ provider, ticket: params.get('ticket') }),
    );
    if (data?.status === 'connected') {
      haptics.trigger('success');
      showToast({ message: t('connect.success', { name }) });
    }
  });

  useEffect(() => links.onAuthorizationReturn(query => handleReturn(query)), [links]);

  async function connectPlatform(provider) {
    const { data } = await reportResult(startAuthorization(provider));
    if (data) {
      await links
        .openUrl(data.url)
        .catch(() => showToast({ tone: 'error', message: t('connect.noBrowser') }));
    }
  }

  const isConnecting = provider =>
    (startRequest.isLoading && startRequest.originalArgs === provider) ||
    (finishRequest.isLoading && finishRequest.originalArgs.provider === provider);

  return { connectPlatform, isConnecting };
}
