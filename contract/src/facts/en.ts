export const factsEn = {
  account: {
    title: 'Your account',
    text: 'Your number or email, birth date, settings, devices, friends, blocks and call history. Any member can see your name, handle, photo and bio. Only friends can see your last seen.',
  },
  messages: {
    title: 'Messages and files',
    text: 'Only the people in a chat can open it. Messages are encrypted on their way, but not end to end, so whoever runs the server could read them.',
  },
  posts: {
    title: 'Moments, Updates and Clips',
    text: 'Your friends see them, with their likes and comments. An Update shows for 24 hours and is erased after 7 days.',
  },
  health: {
    title: 'Health',
    text: 'Your check-ins and cycle logs. No friend or moderator can see them, and they are never shared or used for ads.',
  },
  reports: {
    title: 'Reports',
    text: 'A copy of what was reported, and what was decided, until 180 days after the decision. Its author never learns who reported it.',
  },
  signIns: {
    title: 'Requests for a code',
    text: 'To limit abuse, we count the texts asked for by each number and network address, in scrambled form, for two days.',
  },
  phoneCopy: {
    title: 'A copy for offline use',
    text: 'Recent chats, files, vitals, your places and your choices in Faith. Signing out erases them.',
  },
  callMedia: {
    title: 'What you say on a call',
    text: 'Sound and video are encrypted between phones and are not recorded.',
  },
  contacts: {
    title: 'Your contacts',
    text: 'Numbers are checked for matches when you ask, then forgotten.',
  },
  fares: {
    title: 'Fares that you report',
    text: 'For 60 days: the city, provider and vehicle, and how the fare compared with our estimate. Never the trip.',
  },
  location: {
    title: 'Where you are',
    text: 'It is used to find a fare or a forecast, and is not saved with your account.',
  },

  exportedAccount: {
    title: 'Your account',
    text: 'Profile, settings, devices, friends, blocks and calls.',
  },
  exportedWords: {
    title: 'What you wrote',
    text: "Your messages, posts, comments, likes and reports. Other people's messages are left out.",
  },
  exportedFiles: {
    title: 'Your files',
    text: 'The photos, videos and documents that you uploaded.',
  },
  exportedHealth: { title: 'Your health data', text: 'Every check-in and cycle log.' },

  goesAtOnce: {
    title: 'At once',
    text: 'Your profile, photo, posts, friends and health data. You leave your groups, and every device is signed out.',
  },
  goesSoon: {
    title: 'Within a day',
    text: 'Your comments, likes, call history and files, including those you sent in chats.',
  },
  messagesStay: {
    title: 'Messages you sent',
    text: 'Others in the chat keep their text, from “Deleted user”.',
  },
  reportsStay: {
    title: 'Reports and bans',
    text: 'A report about you stays for 14 days, and one that you made stays without your name. While a suspension or ban lasts, we keep your number or email in scrambled form.',
  },
};

export const factGroupsEn = {
  onServer: 'On our server',
  onPhone: 'On your phone',
  never: 'Never kept on our server',
  inside: "What's inside",
  goes: 'What goes',
  stays: 'What stays',
};
