// The app imports this entry, so it carries neither zod nor time-zone code.
export * from './errors';
export * from './fields';
export * from './limits';
export * from './safety';
export * from './terms';
export type * from './wire';
