import { CoachScreen } from '../../screens/CoachScreen';
import { MemoryScreen } from '../../screens/MemoryScreen';

export const coachNavigation = {
  tabs: { Coach: { screen: CoachScreen, linking: 'coach' } },
  screens: {
    Memory: { screen: MemoryScreen, linking: 'memory' },
  },
};
