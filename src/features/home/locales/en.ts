export const homeEn = {
  title: 'Home',
  greeting: 'Hey, {{name}}',
  empty: 'Nothing here today',
  emptyHint: 'Your chats are one tab away.',
  tileTitles: {
    Vitals: 'Vitals',
    Investing: 'Investing',
    Prices: 'Price Scout',
    Faith: 'Faith',
    MiniApps: 'Mini-apps',
    Rides: 'Rides',
    Weather: 'Weather',
  },
  today: 'Today',
  firstSteps: 'First steps',
};
