import { RecoveryPrompt } from '../../screens/Player/RecoveryPrompt';
import { ThresholdTestPrefetch } from '../../screens/Player/ThresholdTestPrefetch';
import { PlayerScreen } from '../../screens/PlayerScreen';
import { TestResultScreen } from '../../screens/TestResultScreen';

export const playerNavigation = {
  screens: {
    Player: {
      screen: PlayerScreen,
      options: { animation: 'slide_from_bottom', gestureEnabled: false },
    },
    TestResult: { screen: TestResultScreen, options: { animation: 'fade', gestureEnabled: false } },
  },
  sessionComponents: [RecoveryPrompt, ThresholdTestPrefetch],
};
