import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, TintedCard } from '../../components';
import { ActionCard } from '../../components/coach/ActionCard';
import { CoachText } from '../../components/coach/CoachText';
import { useStyles } from '../../theme';
import { CoachLabel } from './CoachLabel';
import { RecapMessage } from './RecapMessage';
import { SourceList } from './SourceList';

function MessageBody({ message }) {
  const { t } = useTranslation('coach');

  if (message.kind === 'recap') {
    return <RecapMessage message={message} />;
  }
  if (message.kind === 'referral') {
    return (
      <TintedCard tone="error" icon={HeartPulse} overline={t('message.referral')}>
        <CoachText text={message.text} />
      </TintedCard>
    );
  }
  return <CoachText text={message.text} emphasis={message.emphasis} />;
}

export function CoachMessage({ message }) {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.message}>
      <View style={styles.body}>
        <CoachLabel />
        <MessageBody message={message} />
      </View>
      {message.sources.length > 0 && <SourceList sources={message.sources} />}
      {message.savedMemories.map(({ id, category }) => (
        <Chip
          key={id}
          icon={NotebookText}
          label={t(`message.savedMemory.${category}`)}
          onPress={() => navigation.navigate('Memory')}
          style={styles.chip}
        />
      ))}
      {message.rideId && (
        <Chip
          icon={Bike}
          label={t('message.viewRide')}
          onPress={() => navigation.navigate('RideDetail', { rideId: message.rideId })}
          style={styles.chip}
        />
      )}
      {message.proposedChange && (
        <ActionCard change={message.proposedChange} formEffect={message.formEffect} />
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  message: { gap: spacing[12] },
  body: { gap: spacing[6] },
  chip: { maxWidth: '100%', alignSelf: 'flex-start' },
});
