/** Increase it when a persisted slice changes shape. */
export const STATE_VERSION = 1;

/** Under each version, a function that converts the state of the version before it. */
export const STATE_MIGRATIONS = {};
