import { bluetooth } from './bluetooth';
import { foregroundService } from './foregroundService';
import { keepAwake } from './keepAwake';
import { rideClock } from './rideClock';
import { speech } from './speech';

export const playerServices = { bluetooth, foregroundService, keepAwake, rideClock, speech };
