import { useLinkTo } from '@react-navigation/native';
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
      message: title,
      details: body,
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
