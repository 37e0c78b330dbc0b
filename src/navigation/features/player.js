export const playerNavigation = {};
