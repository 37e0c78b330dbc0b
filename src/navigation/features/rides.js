export const ridesNavigation = {};
