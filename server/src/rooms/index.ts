export { isWelcome } from './admission';
export { openSparkTime } from './lifecycle';
export {
  removeFromRooms,
  separateInRooms,
  withdrawCallsBetween,
} from './partings';
export { presentRoom } from './present';
export { ring } from './rings';
export { readRoster, type Roster } from './roster';
export { takeSeats } from './seats';
