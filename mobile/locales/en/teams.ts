export const teams = {
  title: 'Team Up',
  badge: 'Team with %{name}',
  switch: {
    label: 'Like with %{name}, or alone',
    duo: 'Duo',
    solo: 'Solo',
  },
  news: {
    invited: '%{name} invited you to Team Up',
    formed: 'You and %{name} are a Team',
    ended: 'Your Team with %{name} has ended',
    liked: '%{name} Liked %{names} for you both',
    knocked: '%{name} sent %{to} a Knock Knock from you both',
  },
  intro: {
    title: 'Meet people together',
    body: 'Pair with a friend and take part as a duo in the Lounge, Knock Knock, Spark Time and Party Time.',
  },
  powers: {
    title: 'In a Team, each of you can',
    like: 'Like people for you both',
    likeHint:
      'That can give you new Sparks. Only the one who taps spends a Like.',
    appear: "Appear on the other's clip",
    appearHint: 'With your name and picture. A Like there goes to both of you.',
    knock: 'Knock in both your names',
    knockHint: "It uses the sender's own Knock Knocks.",
    seat: 'Hold the other a seat in a room',
    seatHint: 'Your camera and microphone stay off until you tap.',
    leave:
      'You are told of all that is done in your name, and either of you can leave at any time.',
  },
  invitation: {
    received: '%{name} invited you',
    terms:
      'As your partner, %{name} can Like people and send Knock Knocks in your name, and your name and picture show on their clip. You can leave at any time.',
    accept: 'Accept',
    acceptLabel: 'Accept the invitation from %{name}',
    decline: 'Decline',
    declineLabel: 'Decline the invitation from %{name}',
    stale: 'That invitation is no longer open.',
    waiting: 'Waiting for an answer',
    withdraw: 'Withdraw',
    withdrawLabel: 'Withdraw the invitation to %{name}',
  },
  pick: {
    title: 'Invite a Spark',
    invite: 'Invite',
    inviteLabel: 'Invite %{name}',
    none: 'A partner is one of your Sparks, and you have none yet.',
    more: 'Show more',
  },
  active: {
    title: 'You and %{name}',
    hint: 'Your Likes come from you both while the Lounge is on Duo.',
    chat: 'Chat',
    lounge: 'To the Lounge',
    leave: 'Leave Team',
    leaveTitle: 'Leave your Team with %{name}?',
    leaveBody:
      "You stay Sparks, and so does everyone you met together. Unanswered Likes made in each other's name are withdrawn.",
  },
  activity: {
    title: 'Recent activity',
    none: 'Nothing yet. Likes, Sparks and Knock Knocks made as a Team show here, with who did each.',
    block: 'Block someone named here',
    you: 'You',
    like: '%{by} Liked %{names}',
    spark: '%{by} sparked with %{names}',
    knock: '%{by} sent a Knock Knock to %{names}',
  },
};
