import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '../../components';
import { useExternalPlan } from './useExternalPlan';

export function NoPlanPlaceholder({ nextGoalPrompt }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const [isExternal, setIsExternal] = useExternalPlan();

  if (isExternal) {
    return (
      <EmptyPlaceholder
        icon={ExternalLink}
        title={t('external.title')}
        message={t('external.message')}
        actionLabel={t('external.planHere')}
        onActionPress={() => setIsExternal(false)}
      />
    );
  }
  return (
    <EmptyPlaceholder
      title={nextGoalPrompt ? t('nextGoal.title') : t('empty.title')}
      message={nextGoalPrompt ? t('nextGoal.message', nextGoalPrompt) : t('empty.message')}
      actionLabel={t('create.action')}
      onActionPress={() => navigation.navigate('CreatePlan')}
      secondaryLabel={t('external.toggle')}
      onSecondaryPress={() => setIsExternal(true)}
    />
  );
}
