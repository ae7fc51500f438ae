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
  tileHints: {
    Vitals: 'Daily check-in',
    Investing: 'Stocks, funds and crypto',
    Prices: 'Find it for less',
    Faith: "Today's verse",
    MiniApps: 'Small, handy tools',
    Rides: 'Compare fares',
    Weather: 'The next 48 hours',
  },
};
