export const planNavigation = {};
