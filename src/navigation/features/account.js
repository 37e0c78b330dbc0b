import { YouScreen } from '../../screens/YouScreen';

export const accountNavigation = {
  tabs: { You: { screen: YouScreen, linking: 'you' } },
};
