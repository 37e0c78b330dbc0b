export const coachNavigation = {};
