import { createBillingFakes } from './billing';
import { createCoachFakes } from './coach';
import { createPlayerFakes } from './player';
import { createFakePush } from './push';

/**
 * Returns the fakes that the dev entry points and Jest share.
 * `dependencies` is `{ clock, storage, devServer }`.
 */
export function createFakes(dependencies) {
  return {
    push: createFakePush(),
    ...createBillingFakes(dependencies),
    ...createCoachFakes(dependencies),
    ...createPlayerFakes(dependencies),
  };
}
