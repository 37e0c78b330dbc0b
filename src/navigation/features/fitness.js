import { FitnessScreen } from '../../screens/FitnessScreen';
import { RouteStrategyScreen } from '../../screens/RouteStrategyScreen';

export const fitnessNavigation = {
  tabs: { Fitness: { screen: FitnessScreen, linking: 'fitness' } },
  screens: { RouteStrategy: { screen: RouteStrategyScreen, linking: 'events/:eventId/route' } },
};
