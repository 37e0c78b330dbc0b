import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder, QueryContent, Screen, StackHeader } from '../components';
import { useGetCoachStatusQuery } from '../data/coach';
import { DarkScope } from '../theme';
import { ActiveCall } from './VoiceCall/ActiveCall';
import { CallLobby } from './VoiceCall/CallLobby';
import { CallSkeleton } from './VoiceCall/CallSkeleton';
import { useCallSession } from './VoiceCall/useCallSession';

const LOBBY_PHASES = ['idle', 'connecting'];

export function VoiceCallScreen() {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const statusQuery = useGetCoachStatusQuery();
  const { session, state } = useCallSession();

  const { call, phase } = state;

  // Android's back button ends the call, so that the rider still gets the recap.
  usePreventRemove(phase === 'active', () => session.endCall(call.id));

  useEffect(() => {
    if (phase === 'ended') {
      navigation.replace('CallRecap', { callId: call.id });
    }
  }, [call, navigation, phase]);

  const renderPlaceholder = placeholder => (
    <Screen header={<StackHeader isModal title={t('call.title')} />}>{placeholder}</Screen>
  );
  const renderCall = ({ voice }) => {
    if (!LOBBY_PHASES.includes(phase)) {
      return <ActiveCall session={session} state={state} voice={voice} />;
    }
    if (voice.monthlyS > 0) {
      return <CallLobby session={session} state={state} voice={voice} />;
    }
    return renderPlaceholder(
      <EmptyPlaceholder
        icon={Phone}
        title={t('call.states.locked.title')}
        message={t('call.states.locked.message')}
        actionLabel={t('call.actions.upgrade')}
        onActionPress={() => navigation.navigate('Paywall', { reason: 'voice_locked' })}
      />,
    );
  };

  return (
    <DarkScope>
      <QueryContent
        query={statusQuery}
        errorTitle={t('call.errorTitle')}
        skeleton={<CallSkeleton />}
        renderPlaceholder={renderPlaceholder}
      >
        {renderCall}
      </QueryContent>
    </DarkScope>
  );
}
