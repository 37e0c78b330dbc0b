import { CallRecapScreen } from '../../screens/CallRecapScreen';
import { CoachScreen } from '../../screens/CoachScreen';
import { MemoryScreen } from '../../screens/MemoryScreen';
import { VoiceCallScreen } from '../../screens/VoiceCallScreen';

export const coachNavigation = {
  tabs: { Coach: { screen: CoachScreen, linking: 'coach' } },
  screens: {
    Memory: { screen: MemoryScreen, linking: 'memory' },
    VoiceCall: {
      screen: VoiceCallScreen,
      linking: 'voice-call',
      options: { animation: 'slide_from_bottom', gestureEnabled: false },
    },
    CallRecap: { screen: CallRecapScreen, options: { animation: 'fade' } },
  },
};
