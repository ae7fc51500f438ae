export const homeEn = {
  title: 'Home',
  greeting: 'Hey, {{name}}',
  empty: 'Nothing here today',
  emptyHint: 'Your chats are one tab away.',
  tileHints: {
    Vitals: 'Daily check-in',
    Investing: 'Stocks, funds and crypto',
    Prices: 'Find it for less',
    Faith: 'Verses and festivals',
    MiniApps: 'Small, handy tools',
    Rides: 'Compare fares',
    Weather: 'The next 48 hours',
  },
};
