export { advanceTime } from './advanceTime';
export { buildRider } from './builders/account';
export { getButton, pressControl } from './controls';
export { renderApp, renderScreen } from './render';
export { startStore } from './startStore';
export { buildErrorResponse, NO_RESPONSE } from './stubServer';
