import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useFinishAuthorizationMutation,
  useStartAuthorizationMutation,
} from '../../data/connections';
import { zProvider } from '../../data/generated/schemas';
import { useServices } from '../../ServicesContext';
import { useToast } from '..';

/** Opens a platform's consent page, and finishes the connection when the browser links back. */
export function useAuthorization() {
  const { t } = useTranslation('connections');
  const { haptics, links } = useServices();
  const showToast = useToast();
  const [startAuthorization, startRequest] = useStartAuthorizationMutation();
  const [finishAuthorization, finishRequest] = useFinishAuthorizationMutation();

  const showError = message => showToast({ tone: 'error', message });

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
    const { data, error } = await finishAuthorization({ provider, ticket: params.get('ticket') });
    if (error) {
      showError(error.message);
    } else if (data.status === 'connected') {
      haptics.trigger('success');
      showToast({ message: t('connect.success', { name }) });
    }
  });

  useEffect(() => links.onAuthorizationReturn(query => handleReturn(query)), [links]);

  async function connectPlatform(provider) {
    const { data, error } = await startAuthorization(provider);
    if (error) {
      showError(error.message);
    } else {
      await links.openUrl(data.url).catch(() => showError(t('connect.noBrowser')));
    }
  }

  const isConnecting = provider =>
    (startRequest.isLoading && startRequest.originalArgs === provider) ||
    (finishRequest.isLoading && finishRequest.originalArgs.provider === provider);

  return { connectPlatform, isConnecting };
}
