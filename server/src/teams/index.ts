export { endTeam, endTeamsBetween, endTeamsOf } from './end';
