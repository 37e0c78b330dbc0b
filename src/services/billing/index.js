export const billingServices = {};
