export const clips = {
  loungeTitle: 'Your Lounge clip',
  loungeHint: 'Say hello. This is how people meet you.',
  firstHint:
    'Say hello. You can look around first, but you need a clip to Like.',
  useClip: 'Use this clip',
  record: 'Start recording',
  stop: 'Stop recording',
  flip: 'Flip camera',
  upTo: 'Up to %{seconds} seconds',
  clock: '%{seconds} / %{max} s',
  mark: 'Everyone sees the first %{seconds} seconds. Plus members see it all.',
  pastMark: 'Only Plus members see this part.',
  recordingFailed: "That didn't record. Try again.",
  retake: 'Retake',
  remove: 'Remove',
  uploading: 'Uploading',
  checking: 'Almost there',
  percent: '%{percent}%',
  kept: 'Your recording is still here.',
  readTerms: 'Read the terms',
  discard: {
    title: 'Discard this recording?',
    body: "It hasn't been sent, and you can't get it back.",
    confirm: 'Discard',
    cancel: 'Keep it',
  },
  camera: {
    refused: 'Camera and microphone are off',
    refusedHint:
      'A clip needs both. Allow them in Settings, then come back. Nothing is shared until you send it.',
    unavailable: "The camera didn't start",
    unavailableHint:
      'Check that this device has a camera and a microphone, and that no other app is using them.',
    settings: 'Open Settings',
    browserSteps:
      'Select the icon to the left of the address bar, allow Camera and Microphone, then select Try again.',
    again: 'Try again',
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    replay: 'Replay',
    failed: "This clip can't be played right now.",
  },
  status: {
    sent: 'Clip sent. It goes live after a quick check.',
    live: 'Your clip is live in the Lounge.',
    held: 'A moderator will look at your clip before it goes live.',
    removed: "Your clip can't be shown. Record another in Settings.",
  },
};
