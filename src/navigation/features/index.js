// A feature registers any of:
// - `tabs` and `screens`, in React Navigation's static configuration;
// - `sessionComponents`, which stay mounted beside the tabs.
import { accountNavigation } from './account';
import { billingNavigation } from './billing';
import { coachNavigation } from './coach';
import { connectionsNavigation } from './connections';
import { fitnessNavigation } from './fitness';
import { planNavigation } from './plan';
import { playerNavigation } from './player';
import { ridesNavigation } from './rides';

// The tab bar follows this order.
const FEATURES = [
  planNavigation,
  fitnessNavigation,
  coachNavigation,
  accountNavigation,
  billingNavigation,
  connectionsNavigation,
  playerNavigation,
  ridesNavigation,
];

export const tabs = Object.assign({}, ...FEATURES.map(feature => feature.tabs));
export const screens = Object.assign({}, ...FEATURES.map(feature => feature.screens));
export const sessionComponents = FEATURES.flatMap(feature => feature.sessionComponents ?? []);
