export const coachServices = {};
