export const playerServices = {};
