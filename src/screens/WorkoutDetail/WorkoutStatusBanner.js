import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components';
import { formatDate } from '../../format';

/** Draws nothing for a workout that is as planned. */
export function WorkoutStatusBanner({ workout, onMovePress }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();

  const historyAction = {
    actionLabel: t('workout.history'),
    onActionPress: () => navigation.navigate('PlanHistory'),
  };

  switch (workout.status) {
    case 'done':
      return <StatusBanner tone="success" title={t('workout.banners.done')} />;
    case 'missed':
      return (
        <StatusBanner
          tone="error"
          title={t('workout.banners.missed')}
          actionLabel={t('edit.move.label')}
          onActionPress={onMovePress}
        />
      );
    case 'skipped':
      return (
        <StatusBanner icon={SkipForward} title={t('workout.banners.skipped')} {...historyAction} />
      );
    case 'moved':
      return (
        <StatusBanner
          tone="brand"
          icon={ArrowRight}
          title={t('workout.banners.moved', { date: formatDate(workout.movedFrom) })}
          {...historyAction}
        />
      );
    default:
      return null;
  }
}
