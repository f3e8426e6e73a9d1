export { renderScreen } from './renderScreen';
export { aMe, aPerson, someLimits } from './samples';
export { moveApp, settle, startApp } from './startApp';
