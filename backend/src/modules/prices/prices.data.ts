import type { StoreSearch } from '@tapri/contract';

export const STORE_SEARCHES: StoreSearch[] = [
  { store: 'Amazon', url_template: 'https://www.amazon.in/s?k={q}' },
  { store: 'Flipkart', url_template: 'https://www.flipkart.com/search?q={q}' },
  { store: 'Meesho', url_template: 'https://www.meesho.com/search?q={q}' },
  { store: 'JioMart', url_template: 'https://www.jiomart.com/search/{q}' },
  { store: 'Blinkit', url_template: 'https://blinkit.com/s/?q={q}' },
  { store: 'Zepto', url_template: 'https://www.zepto.com/search?query={q}' },
  { store: 'BigBasket', url_template: 'https://www.bigbasket.com/ps/?q={q}' },
  { store: 'Croma', url_template: 'https://www.croma.com/searchB?q={q}%3Arelevance&text={q}' },
  { store: 'Reliance Digital', url_template: 'https://www.reliancedigital.in/products?q={q}' },
  { store: 'Ajio', url_template: 'https://www.ajio.com/search/?text={q}' },
  { store: 'Nykaa', url_template: 'https://www.nykaa.com/search/result/?q={q}' },
];
