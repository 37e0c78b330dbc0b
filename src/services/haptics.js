import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  heavyImpact: 'impactHeavy',
};

export const haptics = { trigger: kind => trigger(FEEDBACK_TYPES[kind]) };
