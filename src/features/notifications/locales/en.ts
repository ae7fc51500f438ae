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
  offer: {
    title: "Don't miss a call",
    reason:
      'Calls and messages can reach you when Tapri is closed. It shows a quiet notification and uses a little more battery.',
  },
  notNow: 'Not now',
  onlyWhileOpen: 'On this phone, calls and messages reach you only while Tapri is open.',

  newMessage: 'New message',
  sentFile: 'Sent a file',
  friendRequest: 'Wants to be your friend',
  missed: { audio: 'Missed audio call', video: 'Missed video call' },
  connected: 'Ready for calls and messages',
  channels: {
    chat: 'Messages',
    ring: 'Incoming calls',
    missed_call: 'Missed calls',
    friend_request: 'Friend requests',
    activity: 'Likes, comments and mentions',
    plan_reminder: 'Plan reminders',
    vitals_reminder: 'Daily reminders',
    service: 'Running in the background',
  },
};
