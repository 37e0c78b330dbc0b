export const billingNavigation = {};
