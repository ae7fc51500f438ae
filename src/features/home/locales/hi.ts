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
  tileHints: {
    Vitals: 'रोज़ का चेक-इन',
    Investing: 'स्टॉक, फ़ंड और क्रिप्टो',
    Prices: 'सस्ता कहाँ मिलेगा',
    Faith: 'आज का वचन',
    MiniApps: 'छोटे, काम के टूल',
    Rides: 'किराए की तुलना',
    Weather: 'अगले 48 घंटे',
  },
  today: 'आज',
};
