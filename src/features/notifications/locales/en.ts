export const notificationsEn = {
  title: 'Notifications',
  allPhones: 'On all your phones',
  thisPhone: 'On this phone',
  preferences: {
    messages: { title: 'Messages', hint: 'New messages in your chats and groups.' },
    show_previews: {
      title: 'Show previews',
      hint: 'Put the text of a message in its notification.',
    },
    calls: {
      title: 'Calls',
      hint: 'Incoming and missed calls. Tapri always rings while you are using it.',
    },
    activity: { title: 'Activity', hint: 'Likes, comments, mentions and new friends.' },
  },
  stayConnected: {
    title: 'Stay connected',
    hint: 'Get calls and messages when Tapri is closed. Uses a little more battery.',
  },
  access: {
    title: 'Turn on notifications',
    reason: 'Know when a friend messages or calls.',
    ask: 'Turn on',
  },
  denied: {
    title: 'Notifications are off',
    reason: "Allow them in your phone's settings, so that you hear of messages and calls.",
  },
  neverMiss: {
    title: 'Never miss a message',
    hint: "Check this phone's settings, and send a test.",
    reason: 'A setting on this phone can hold back calls and messages while Tapri is closed.',
    check: 'Check',
  },
  checks: {
    notifications: {
      title: 'Notifications',
      good: 'Allowed.',
      bad: 'Off for messages or calls, so you will not hear of them.',
    },
    service: {
      title: 'Stay connected',
      good: 'Running. It starts again after your phone restarts.',
      bad: 'Not running, so nothing reaches you while Tapri is closed.',
    },
    battery: {
      title: 'Battery optimisation',
      good: 'Off for Tapri, which stays connected while your phone sleeps.',
      bad: "On, so messages can come late. Find Tapri under All apps, and choose Unrestricted or Don't optimise.",
    },
    fullScreen: {
      title: 'Full-screen calls',
      good: 'Calls ring over the lock screen.',
      bad: 'Off, so a call is only a small notification.',
    },
    autostart: {
      title: 'Autostart',
      unknown:
        "Your phone has its own list of apps that may run, which Tapri can't read. Make sure that Tapri is allowed.",
    },
  },
  test: {
    title: 'Test notification',
    send: 'Send a test',
    hint: "A test comes from Tapri's server, the same way as a message.",
    leave: 'Now close Tapri and lock your phone. The test comes in {{seconds}} seconds.',
    wait: 'The test comes in {{seconds}} seconds.',
    arrived: 'It arrived. Messages and calls can reach this phone.',
    lost: "It didn't arrive in time. Go through the list above, and try again.",
  },
  notNow: 'Not now',
  onlyWhileOpen: 'On this phone, calls and messages reach you only while Tapri is open.',

  newMessage: 'New message',
  sent: {
    image: 'Sent a photo',
    video: 'Sent a video',
    voice: 'Sent a voice note',
    audio: 'Sent an audio file',
    file: 'Sent a file',
    post: 'Sent a clip',
  },
  reply: 'Reply',
  markRead: 'Mark as read',
  addedYou: '{{name}} added you to the group',
  friendRequest: 'Wants to be your friend',
  missed: { audio: 'Missed audio call', video: 'Missed video call' },
  connected: 'Ready for calls and messages',
  uploading: 'Sending your files',
  channels: {
    chat: 'Messages',
    ring: 'Incoming calls',
    missed_call: 'Missed calls',
    friend_request: 'Friend requests',
    activity: 'Likes, comments and mentions',
    group_added: 'New groups',
    test: 'Tests',
    plan_reminder: 'Plan reminders',
    vitals_reminder: 'Daily reminders',
    service: 'Running in the background',
  },
};
