import type { pinsEn } from './en';

export const pinsHi: typeof pinsEn = {
  pin: 'पिन करें',
  unpin: 'पिन हटाएँ',
  pinned: 'पिन किया गया मैसेज',
  place: '{{count}} में से {{place}}',
  replaceTitle: 'सबसे पुराना पिन बदलें?',
  replaceMessage: 'एक चैट में {{count}} मैसेज पिन हो सकते हैं।',
};
