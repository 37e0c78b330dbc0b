import { noop } from 'lodash-es';

import { usePlayerSettings } from '../../data/player';
import { COUNTDOWN_START_S } from '../../player/cues';
import { useServices } from '../../ServicesContext';
import { formatCue } from './cueText';

const HAPTICS_BY_CUE_TYPE = {
  step: 'heavyImpact',
  heartRateLost: 'warning',
  powerLost: 'warning',
  ergEased: 'warning',
  autoPaused: 'warning',
  finished: 'success',
};

export function usePlayCue() {
  const { haptics, speech } = useServices();
  const [{ isMuted }] = usePlayerSettings();

  async function speakCue(cue, workout) {
    // A countdown that waits behind an earlier cue would be late.
    if (cue.remainingS === COUNTDOWN_START_S) await speech.stop();
    await speech.speak(formatCue(cue, workout));
  }

  return function playCue(cue, workout) {
    if (cue.type in HAPTICS_BY_CUE_TYPE) haptics.trigger(HAPTICS_BY_CUE_TYPE[cue.type]);
    // Speech fails during a phone call or without an installed voice. The screen shows the same.
    if (!isMuted) speakCue(cue, workout).catch(noop);
  };
}
