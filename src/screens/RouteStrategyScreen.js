import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, QueryContent, Screen, StackHeader } from '../components';
import { useRoutePicker } from '../components/route/useRoutePicker';
import { useRouteUpload } from '../components/route/useRouteUpload';
import { useGetEventRouteQuery } from '../data/eventRoutes';
import { useRider } from '../data/rider';
import { RoutePlaceholder } from './RouteStrategy/RoutePlaceholder';
import { Strategy } from './RouteStrategy/Strategy';

export function RouteStrategyScreen() {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const { eventId } = useRoute().params;
  const isLocked = useRider().tier !== 'premium';
  const query = useGetEventRouteQuery(eventId, { skip: isLocked });
  const pickRoute = useRoutePicker();
  const { uploadRoute, isUploading } = useRouteUpload();

  const chooseRoute = async () => {
    const file = await pickRoute();
    if (file) {
      await uploadRoute(eventId, file);
    }
  };
  const renderPlaceholder = placeholder => (
    <Screen header={<StackHeader title={t('route.title')} />}>{placeholder}</Screen>
  );

  if (isLocked) {
    return renderPlaceholder(
      <RoutePlaceholder
        title={t('route.lockedTitle')}
        message={t('route.locked')}
        label={t('common:premium.action')}
        onPress={() => navigation.navigate('Paywall', { reason: 'route_strategy_locked' })}
      />,
    );
  }
  return (
    <QueryContent
      query={query}
      errorTitle={t('route.errorTitle')}
      skeleton={<LoadingPlaceholder variant="detail" />}
      renderPlaceholder={renderPlaceholder}
    >
      {({ event, strategy }) =>
        strategy ? (
          <Strategy
            event={event}
            strategy={strategy}
            isUploading={isUploading}
            onReplace={chooseRoute}
          />
        ) : (
          renderPlaceholder(
            <RoutePlaceholder
              title={t('route.emptyTitle')}
              message={t('route.empty', { name: event.name })}
              label={t('route.choose')}
              isLoading={isUploading}
              onPress={chooseRoute}
            />,
          )
        )
      }
    </QueryContent>
  );
}
