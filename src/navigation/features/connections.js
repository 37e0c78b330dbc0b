export const connectionsNavigation = {};
