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
  },
  stayConnected: {
    title: 'Stay connected',
    hint: 'Get calls and messages when Tapri is closed. Uses a little more battery.',
  },
  offer: {
    title: "Don't miss a call",
    message:
      'Tapri can stay connected in the background, so calls and messages reach you when it is closed. It shows a quiet notification and uses a little more battery.',
    refuse: 'Not now',
  },
  blocked: "Notifications are turned off for Tapri in your phone's settings.",
  onlyWhileOpen: 'On this phone, calls and messages reach you only while Tapri is open.',

  newMessage: 'New message',
  sent: { file: 'Sent a file', ride: 'Sent a ride', price: 'Sent a price', split: 'Split a bill' },
  friendRequest: 'Wants to be your friend',
  missed: { audio: 'Missed audio call', video: 'Missed video call' },
  connected: 'Ready for calls and messages',
  channels: {
    chat: 'Messages',
    ring: 'Incoming calls',
    missed_call: 'Missed calls',
    friend_request: 'Friend requests',
    service: 'Running in the background',
  },
};
