export const investingEn = {
  title: 'Investing',
  stocks: 'Stocks and funds',
  crypto: 'Crypto',
  risk: 'You can lose money in any of these. Tapri only opens the app and gives no advice.',
};
