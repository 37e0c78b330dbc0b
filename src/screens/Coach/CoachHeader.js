import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  IconButton,
  OfflineBanner,
  TabHeader,
  useIsStackedLayout,
} from '../../components';
import { useRider } from '../../data/rider';

export function CoachHeader({ hasThread }) {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const { tier } = useRider();
  const hasRoomForLabel = !useIsStackedLayout();

  const memoryProps = {
    variant: 'translucent',
    icon: NotebookText,
    onPress: () => navigation.navigate('Memory'),
  };

  const openCall = () =>
    tier === 'premium'
      ? navigation.navigate('VoiceCall')
      : navigation.navigate('Paywall', { reason: 'voice_locked' });

  return (
    <>
      <TabHeader
        title={t('name')}
        actions={
          <>
            {hasRoomForLabel ? (
              <ActionButton size="medium" label={t('memory.title')} {...memoryProps} />
            ) : (
              <IconButton accessibilityLabel={t('memory.title')} {...memoryProps} />
            )}
            <IconButton
              variant="translucent"
              icon={Phone}
              accessibilityLabel={t('call.title')}
              onPress={openCall}
            />
          </>
        }
      />
      {hasThread && <OfflineBanner message={t('thread.offline')} />}
    </>
  );
}
