export const homeEn = {
  title: 'Home',
  greeting: 'Hey, {{name}}',
  empty: 'Nothing here today',
  emptyHint: 'Your chats are one tab away.',
  tileHints: {
    Vitals: 'Daily check-in',
    Investing: 'Stocks, funds and crypto',
  },
};
