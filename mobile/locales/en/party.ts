export const party = {
  title: 'Party Time',
  startsIn: 'Party Time starts in',
  about:
    'Every night from 20:00 to 23:00, meet new people live, in rooms of up to 8. Come alone or with your Team.',
  openUntil: 'Open until %{time}. Joining turns on your camera and microphone.',
  live: 'LIVE',
  newRoom: 'New room',
  beFirst: 'Be the first one in',
  headCount: '%{taken} of %{capacity}',
  seatsLeft: { zero: 'Full', one: '1 seat left', other: '%{count} seats left' },
  block: 'Block someone in this room',
  join: 'Join',
  joinAsTeam: 'Join as Team',
  closedToTeam: "Party Time isn't open for both of you right now.",
  paused: 'Party Time is paused for you',
  pausedHint: 'It opens again once a moderator has reviewed recent reports.',
};
