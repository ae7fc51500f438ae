export const faithEn = {
  title: 'Faith',
  choose: 'Choose traditions',
  welcome: 'What would you like to follow?',
  privacy: 'Pick one or more. Your choice stays on this phone.',
  traditions: {
    hindu: 'Hindu',
    muslim: 'Muslim',
    sikh: 'Sikh',
    christian: 'Christian',
    buddhist: 'Buddhist',
    jain: 'Jain',
  },

  verse: "Today's verse",
  reference: 'A free rendering of {{reference}}',
  shareVerse: 'Share this verse',
  credit:
    "A language model wrote the verse's rendering. For the exact words, turn to the scripture.",

  comingUp: 'Coming up',
  inDays_zero: 'today',
  inDays_one: 'tomorrow',
  inDays_other: 'in {{count}} days',
  expected: 'expected',
  showFewer: 'Show fewer',
  noFestivals: "We don't have the next dates yet.",

  listen: 'Listen',
  play: 'Play {{title}}',
  pause: 'Pause {{title}}',
  skipBack: 'Back 10 seconds',
  skipForward: 'Forward 10 seconds',
  played: 'Played',
  playFailed: "That didn't play. Check your connection and try again.",
  noDevotionals: 'No recordings yet. Look in again later.',
  tomorrow: 'Tomorrow',
};
