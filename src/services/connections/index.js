import { createLinks } from './links';

export const connectionsServices = { links: createLinks() };
