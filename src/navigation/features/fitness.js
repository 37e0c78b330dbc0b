export const fitnessNavigation = {};
