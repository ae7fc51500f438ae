import type { homeEn } from './en';

export const homeHi: typeof homeEn = {
  title: 'होम',
  greeting: 'हैलो, {{name}}',
  empty: 'आज यहाँ कुछ नहीं',
  emptyHint: 'आपकी चैट बगल वाले टैब में हैं।',
  tileTitles: {
    Vitals: 'सेहत',
    Investing: 'निवेश',
    Prices: 'सही दाम',
    Faith: 'आस्था',
    MiniApps: 'मिनी-ऐप',
    Rides: 'राइड',
    Weather: 'मौसम',
  },
  today: 'आज',
  firstSteps: 'शुरुआत करें',
};
