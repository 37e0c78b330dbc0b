import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { usePlayerSettings } from '../../data/player';
import { useServices } from '../../ServicesContext';

export function MuteButton() {
  const { t } = useTranslation('player');
  const { speech } = useServices();
  const [{ isMuted }, updateSettings] = usePlayerSettings();

  const toggleMute = () => {
    speech.stop();
    updateSettings({ isMuted: !isMuted });
  };

  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      variant="translucent"
      accessibilityLabel={isMuted ? t('ride.unmute') : t('ride.mute')}
      onPress={toggleMute}
    />
  );
}
