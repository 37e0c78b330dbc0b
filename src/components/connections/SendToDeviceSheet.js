import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnections, useSendWorkout } from '../../data/connections';
import { useRider } from '../../data/rider';
import { useToday } from '../../data/useToday';
import { ActionButton, Sheet, StatusBanner, useResultToast } from '..';
import { getSendState } from './getSendState';
import { STATUS_APPEARANCES } from './statusAppearance';
import { WorkoutFileRows } from './WorkoutFileRows';

const STATE_OPTIONS = {
  external: { tone: 'brand' },
  unconnected: { tone: 'brand', icon: Watch, action: 'connect' },
  expired: { ...STATUS_APPEARANCES.expired, action: 'connect' },
  queued: { tone: 'warning', icon: Clock },
  off: { tone: 'brand', icon: Watch, action: 'send' },
  pending: { tone: 'brand', icon: RefreshCw },
  sent: { ...STATUS_APPEARANCES.connected, action: 'send' },
  failed: { tone: 'error', action: 'send' },
};

export function SendToDeviceSheet({ workout, isOpen, onClose }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const reportResult = useResultToast();
  const today = useToday();
  const hasExternalPlan = useRider().externalPlan;
  const connections = useConnections();
  const { sendWorkout, isQueued } = useSendWorkout(workout);
  const [isSending, setIsSending] = useState(false);

  const state = isSending
    ? 'pending'
    : getSendState({ workout, today, connections, hasExternalPlan, isQueued });
  const { tone, icon, action } = STATE_OPTIONS[state] ?? {};
  const names = connections
    .filter(connection => connection.canSendWorkouts)
    .map(({ provider }) => t(`names.${provider}`))
    .join(t('send.nameSeparator'));

  function handleConnect() {
    onClose();
    navigation.navigate('Connections');
  }

  async function handleSend() {
    setIsSending(true);
    await reportResult(sendWorkout());
    setIsSending(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={workout.name}
      title={t('send.title')}
      footer={
        action && (
          <ActionButton
            variant={state === 'sent' ? 'secondary' : 'primary'}
            label={t(`send.states.${state}.action`)}
            onPress={action === 'send' ? handleSend : handleConnect}
          />
        )
      }
    >
      {state && (
        <StatusBanner
          tone={tone}
          icon={icon}
          title={t(`send.states.${state}.title`, { names })}
          message={t(`send.states.${state}.message`, { names })}
        />
      )}
      <WorkoutFileRows workout={workout} />
    </Sheet>
  );
}
