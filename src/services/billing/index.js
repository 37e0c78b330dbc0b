import { createBilling } from './billing';

export const billingServices = { billing: createBilling() };
