import { useNavigation } from '@react-navigation/native';
import { HttpStatusCode } from 'axios';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  Glow,
  Headline,
  OfflineBanner,
  RichText,
  Screen,
  StackHeader,
  StatusBanner,
} from '../../components';
import { useIsOnline } from '../../data/connectivity';
import { formatDate, formatSpokenDuration, NO_BREAK_SPACE } from '../../format';
import { useServices } from '../../ServicesContext';
import { useStyles } from '../../theme';
import { CallDial } from './CallDial';

function FailureBanner({ state: { error, microphoneAccess } }) {
  const { t } = useTranslation('coach');
  const { speechRecognition } = useServices();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={t('call.offline')} />;
  }
  if (microphoneAccess === 'denied' || microphoneAccess === 'unavailable') {
    return (
      <StatusBanner
        icon={MicOff}
        title={t(`call.microphone.${microphoneAccess}.title`)}
        message={t(`call.microphone.${microphoneAccess}.message`)}
        actionLabel={t('call.actions.settings')}
        onActionPress={() => speechRecognition.openSettings()}
      />
    );
  }
  // After a 402, the refetched allowance explains the refusal.
  if (error && error.status !== HttpStatusCode.PaymentRequired) {
    return <StatusBanner tone="error" title={error.message} />;
  }
  return null;
}

function LobbyActions({ session, state, voice, openCallId, hasTime }) {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const isConnecting = state.phase === 'connecting';

  return (
    <>
      {hasTime ? (
        <ActionButton
          icon={Phone}
          label={t(openCallId ? 'call.actions.resume' : 'call.actions.start')}
          isLoading={isConnecting}
          isDisabled={!isOnline}
          onPress={() => session.startCall()}
        />
      ) : (
        <ActionButton
          label={t('composer.label')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Coach' })}
        />
      )}
      {openCallId && (
        <ActionButton
          variant="secondary"
          label={t('call.actions.endDropped')}
          isDisabled={!isOnline || isConnecting}
          onPress={() => session.endCall(openCallId)}
        />
      )}
      {!openCallId && voice.lastCallId && (
        <ActionButton
          variant="secondary"
          label={t('call.actions.lastRecap')}
          isDisabled={isConnecting}
          onPress={() => navigation.navigate('CallRecap', { callId: voice.lastCallId })}
        />
      )}
    </>
  );
}

function getLobbyState(hasTime, openCallId) {
  if (!hasTime) return 'used';
  return openCallId ? 'dropped' : 'ready';
}

/** The screen while no call is connected: before one, after a drop, or with the month used. */
export function CallLobby({ session, state, voice }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  const remainingS = Math.min(voice.remainingS, state.remainingS ?? Infinity);
  const openCallId = state.call?.id ?? voice.openCallId;
  const hasTime = remainingS > 0;
  const lobbyState = getLobbyState(hasTime, openCallId);

  return (
    <Screen
      background={<Glow preset="call" style={lobbyState !== 'ready' && styles.dimmedGlow} />}
      header={<StackHeader isModal title={t('call.title')} />}
      footer={
        <LobbyActions
          session={session}
          state={state}
          voice={voice}
          openCallId={openCallId}
          hasTime={hasTime}
        />
      }
    >
      <FailureBanner state={state} />
      <View style={styles.content}>
        <CallDial remainingS={remainingS} voice={voice} />
        <Headline align="center" style={styles.title}>
          {t(`call.states.${lobbyState}.title`)}
        </Headline>
        <RichText tone="muted" align="center" style={styles.message}>
          {t(`call.states.${lobbyState}.message`, {
            duration: formatSpokenDuration(voice.monthlyS),
            date: formatDate(voice.resetsAt, 'dayMonth').replace(' ', NO_BREAK_SPACE),
          })}
        </RichText>
      </View>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  dimmedGlow: { opacity: 0.45 },
  content: { flexGrow: 0.8, alignItems: 'center', justifyContent: 'center', gap: spacing[8] },
  title: { maxWidth: 260 },
  message: { maxWidth: 320, paddingHorizontal: spacing[12] },
});
