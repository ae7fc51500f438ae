export const callsEn = {
  title: 'Calls',
  newCall: 'New call',
  start: 'Start a call',
  filters: { all: 'All', missed: 'Missed' },
  empty: {
    all: { title: 'No calls yet', hint: 'Call a friend here, or a group from its chat.' },
    missed: { title: 'No missed calls', hint: 'Calls that go unanswered show up here.' },
  },
  media: { audio: 'Audio call', video: 'Video call' },
  direction: { incoming: 'Incoming', outgoing: 'Outgoing' },
  outcome: { ringing: 'Ringing', active: 'Ongoing', missed: 'Missed', declined: 'Declined' },
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },

  incoming: { audio: 'Incoming audio call', video: 'Incoming video call' },
  incomingFrom: { audio: 'Audio call from {{name}}', video: 'Video call from {{name}}' },
  accept: 'Accept',
  decline: 'Decline',
  join: 'Join',

  status: {
    calling: 'Calling…',
    ringing: 'Ringing…',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    ended: 'Call ended',
    declined: 'Call declined',
    busy: 'Busy on another call',
    noAnswer: 'No answer',
    dropped: 'The connection was lost',
  },
  ongoing: 'Call in progress',
  minimise: 'Minimise call',
  returnToCall: 'Return to call',
  you: 'You',
  muted: 'Muted',
  mute: 'Mute',
  unmute: 'Unmute',
  camera: 'Camera',
  turnCameraOn: 'Turn camera on',
  turnCameraOff: 'Turn camera off',
  flip: 'Flip',
  end: 'End',
  audioRoute: 'Audio output',
  audioRouteIs: 'Audio output: {{route}}',
  routes: { earpiece: 'Earpiece', speaker: 'Speaker', bluetooth: 'Bluetooth', wired: 'Wired' },
  bluetooth: {
    title: 'Use a Bluetooth headset',
    reason:
      'Your phone will ask to let Tapri find nearby devices. Tapri uses that only to send calls to your headset.',
    continue: 'Continue',
    denied: 'Allow "Nearby devices" for Tapri in settings, and then choose Bluetooth again.',
  },

  denied: {
    microphone: {
      title: 'Calls need your microphone',
      hint: 'Allow Tapri to use the microphone in settings, so that people can hear you.',
    },
    camera: {
      title: 'Video calls need your camera',
      hint: 'Allow Tapri to use the camera in settings, so that people can see you.',
    },
  },
};
