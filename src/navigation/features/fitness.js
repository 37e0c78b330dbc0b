import { FitnessScreen } from '../../screens/FitnessScreen';

export const fitnessNavigation = {
  tabs: { Fitness: { screen: FitnessScreen, linking: 'fitness' } },
};
