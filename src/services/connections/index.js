export const connectionsServices = {};
