import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { ActionButton, IconButton, OfflineBanner, TabHeader } from '../../components';
import { useRider } from '../../data/rider';

export function CoachHeader() {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const { tier } = useRider();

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
            <ActionButton
              variant="translucent"
              size="medium"
              icon={NotebookText}
              label={t('memory.title')}
              onPress={() => navigation.navigate('Memory')}
            />
            <IconButton
              variant="translucent"
              icon={Phone}
              accessibilityLabel={t('call.title')}
              onPress={openCall}
            />
          </>
        }
      />
      <OfflineBanner message={t('thread.offline')} />
    </>
  );
}
