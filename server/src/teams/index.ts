export { endTeamsBetween, endTeamsOf } from './end';
export { acceptInvitation } from './invitations';
export { involvedIn } from './present';
