import { createFakeBilling } from './billing';
import { createPlayerFakes } from './player';
import { createFakePush } from './push';
import { createFakeSpeechRecognition } from './speechRecognition';

/** Returns the fakes that the dev entry points and Jest share. */
export function createFakes({ devServer, storage }) {
  return {
    billing: createFakeBilling({ devServer, storage }),
    push: createFakePush(),
    speechRecognition: createFakeSpeechRecognition(),
    ...createPlayerFakes(),
  };
}
