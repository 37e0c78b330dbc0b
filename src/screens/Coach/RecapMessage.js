import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TintedCard } from '../../components';
import { ActionCard } from '../../components/coach/ActionCard';
import { CoachText } from '../../components/coach/CoachText';
import { useGetVoiceCallQuery } from '../../data/voiceCalls';
import { useStyles } from '../../theme';

export function RecapMessage({ message }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const { data: call } = useGetVoiceCallQuery(message.voiceCallId);

  return (
    <View style={styles.recap}>
      <TintedCard icon={Phone} overline={t('recap.title')}>
        <CoachText text={message.text} variant="body" />
      </TintedCard>
      {call?.proposedChanges.map(change => (
        <ActionCard key={change.id} change={change} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  recap: { gap: spacing[12] },
});
