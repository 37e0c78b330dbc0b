import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  ButtonRow,
  RichText,
  StatusBanner,
  Text,
  TintedCard,
} from '../../components';
import { useDismissNextGoalPromptMutation } from '../../data/plan';
import { useStyles } from '../../theme';

export function NextGoalCard({ prompt }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [dismissPrompt, { isLoading, error }] = useDismissNextGoalPromptMutation();

  return (
    <TintedCard icon={Flag} overline={t('nextGoal.overline')}>
      <RichText role="heading" variant="title2">
        {t('nextGoal.title')}
      </RichText>
      <Text tone="muted">{t('nextGoal.message', prompt)}</Text>
      {error && <StatusBanner tone="error" title={error.message} />}
      <ButtonRow style={styles.actions}>
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('nextGoal.dismiss')}
          isLoading={isLoading}
          onPress={() => dismissPrompt(prompt.planId)}
        />
        <ActionButton
          size="medium"
          label={t('nextGoal.action')}
          onPress={() => navigation.navigate('CreatePlan')}
        />
      </ButtonRow>
    </TintedCard>
  );
}

const createStyles = ({ spacing }) => ({
  actions: { marginTop: spacing[8] },
});
