import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, IconButton, Text, useIsNarrowScreen } from '../../components';
import { useStyles } from '../../theme';

const BUTTON_SIZE = 72;
const NARROW_BUTTON_SIZE = 56;

function Control({ label, ...buttonProps }) {
  const styles = useStyles(createStyles);
  const size = useIsNarrowScreen() ? NARROW_BUTTON_SIZE : BUTTON_SIZE;

  return (
    <View style={styles.control}>
      <IconButton size={size} accessibilityLabel={label} {...buttonProps} />
      <Text
        aria-hidden
        variant="caption"
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        tone="muted"
        align="center"
      >
        {label}
      </Text>
    </View>
  );
}

export function CallControls({ session, state: { call, isMuted, isSpeakerOn, phase } }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  const isEnding = phase !== 'active';

  return (
    <View style={styles.row}>
      <Control
        role="switch"
        aria-checked={isMuted}
        variant={isMuted ? 'inverse' : 'secondary'}
        icon={MicOff}
        label={t('call.actions.mute')}
        isDisabled={isEnding}
        onPress={() => session.setMuted(!isMuted)}
      />
      <Control
        variant="destructive"
        icon={PhoneOff}
        label={t('call.actions.end')}
        isLoading={isEnding}
        onPress={() => session.endCall(call.id)}
      />
      <Control
        role="switch"
        aria-checked={isSpeakerOn}
        variant={isSpeakerOn ? 'secondary' : 'inverse'}
        icon={isSpeakerOn ? Volume2 : VolumeX}
        label={t('call.actions.speaker')}
        isDisabled={isEnding}
        onPress={() => session.setSpeakerOn(!isSpeakerOn)}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing[20] },
  control: { flex: 1, alignItems: 'center', gap: spacing[6] },
});
