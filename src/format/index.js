export * from './dates';
export * from './details';
export * from './durations';
export * from './isoDates';
export * from './lineBreaks';
export * from './numbers';
export * from './units';
