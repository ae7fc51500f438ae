export const updatesEn = {
  you: 'You',
  add: 'Add',
  own: 'Your Updates',
  unseen: 'New Updates from {{name}}',
  seen: 'Updates from {{name}}',
  position: 'Update {{number}} of {{count}}',
  viewCount_one: '1 view',
  viewCount_other: '{{count}} views',
  reply: 'Send a reply',
  replied: 'Sending your reply',
  replyWaits: "Your reply is waiting. It will go once you're online.",
};
