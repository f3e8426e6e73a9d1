export { renderScreen } from './renderScreen';
export { aMe, aPerson, someLimits } from './samples';
export { settle, startApp } from './startApp';
