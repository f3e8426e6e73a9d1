export const knocks = {
  knock: 'Knock Knock',
  arrived: 'Knock Knock from %{name}',
  join: 'Join',
  joinWith: 'Join Spark Time with %{name}',
  quota: {
    button: 'Knock Knock · %{count} left today',
    left: {
      one: '1 Knock Knock left today',
      other: '%{count} Knock Knocks left today',
    },
    next: 'Next Knock Knock in %{time}',
    plus: 'Plus',
    plusLabel: 'Get %{count} Knock Knocks a day with Plus',
  },
  timeLeft: {
    hours: '%{count}\u00a0h\u00a0left',
    minutes: '%{count}\u00a0min\u00a0left',
  },
  entry: {
    sent: 'You knocked',
    sentAsTeam: 'You and %{partner} knocked',
    received: '%{name} knocked',
    watch: 'Watch',
  },
  state: {
    screening: 'On its way',
    review: 'Waiting for a moderator to check it',
    removed: 'Clip removed',
    waiting: 'Waiting for an answer · %{timeLeft}',
    yourTurn: 'Waiting for you · %{timeLeft}',
    joinable: "Accepted · you haven't met yet",
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Expired',
  },
  recorder: {
    title: 'Knock Knock for %{name}',
    send: 'Send',
    sendAsTeam: 'Send as Team',
    asTeam: 'As a Team',
    withPartner: 'with %{name}',
    gone: 'This Spark has ended',
  },
  waiting: {
    title: 'Waiting for an answer',
    screening: 'On its way to %{name}',
    delivered: '%{name} has your Knock Knock',
    accepted: '%{name} accepted',
    entering: 'You go live as soon as the room calls you in.',
    consent:
      'If they accept while you wait here, you go live with camera and microphone.',
    countdown: 'Only you see this · %{time}',
    resting:
      'Your camera is off. If they accept, you come in unseen and muted until you go live.',
    keepWaiting: 'Wait with camera on',
    leave: 'Back to chat',
  },
  outcome: {
    review: {
      title: 'Your clip is being checked',
      hint: '%{name} gets it as soon as a moderator has approved it.',
    },
    removed: {
      title: 'Your clip was removed',
      hint: "Either it couldn't be processed, which costs no Knock, or a moderator took it down.",
    },
    joinable: {
      title: '%{name} accepted',
      hint: 'Join turns on your camera and microphone.',
    },
    accepted: {
      title: 'Spark Time is over',
      hint: 'Keep talking with %{name} in your chat.',
    },
    declined: {
      title: 'Not this time',
      hint: '%{name} declined. You can still chat.',
    },
    expired: {
      title: 'No answer',
      hint: 'This Knock Knock has expired.',
    },
  },
  inbox: {
    title: 'Knock Knocks',
    emptyTitle: 'No one at the door',
    emptyHint:
      'When a Spark knocks, their clip waits here for 24 hours. Or knock first, from your chat.',
    emptyAction: 'Open Sparks',
    play: 'Play the Knock Knock from %{name}',
    accept: 'Accept',
    acceptAsTeam: 'Accept as Team',
    decline: 'Decline',
    goesLive: 'Accepting turns on your camera and microphone.',
    asTeam: 'As a Team · %{left}',
    joinHint: 'Accepted · %{left}',
  },
};
