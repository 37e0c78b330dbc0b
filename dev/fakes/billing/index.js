import { createFakeBilling } from './billing';

export function createBillingFakes(dependencies) {
  return { billing: createFakeBilling(dependencies) };
}
