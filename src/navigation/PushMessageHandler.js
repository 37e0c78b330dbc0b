import { useLinkTo } from '@react-navigation/native';
import truncate from 'lodash-es/truncate';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useServices } from '../ServicesContext';
import {
  canInterruptRider,
  getVisibleTabName,
  LINK_PREFIX,
  useIsNavigationReady,
} from './navigationRef';

const MAX_TOAST_LENGTH = 110;

/** Opens the screen of a pressed notification, and shows a foreground message as a toast. */
export function PushMessageHandler() {
  const { t } = useTranslation('app');
  const { push } = useServices();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const isNavigationReady = useIsNavigationReady();

  const handleMessage = useEffectEvent(({ title, body, link, isPressed }) => {
    const path = link.slice(LINK_PREFIX.length);
    // The path of a tab is its name in lower case.
    const isTabVisible = path === getVisibleTabName()?.toLowerCase();
    const openLink = () => linkTo(`/${path}`);
    if (!canInterruptRider() || (isTabVisible && !isPressed)) {
      return;
    }
    if (isPressed) {
      openLink();
      return;
    }
    showToast({
      tone: 'brand',
      message: truncate(t('push.toast', { title, body }), {
        length: MAX_TOAST_LENGTH,
        separator: ' ',
        omission: '…',
      }),
      action: { label: t('push.open'), onPress: openLink },
    });
  });

  // Subscribing delivers the notification that launched the app, which needs the navigator.
  useEffect(
    () => (isNavigationReady ? push.onMessage(message => handleMessage(message)) : undefined),
    [isNavigationReady, push],
  );

  return null;
}
