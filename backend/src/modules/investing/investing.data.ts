import type { Launcher } from '@tapri/contract';

/** Sites and Android packages as publicly listed in January 2027, in alphabetical order. */
export const LAUNCHERS: Launcher[] = [
  {
    name: 'Angel One',
    category: 'stocks',
    url: 'https://angelone.in',
    android_package: 'com.msf.angelmobile',
  },
  {
    name: 'Groww',
    category: 'stocks',
    url: 'https://groww.in',
    android_package: 'com.nextbillion.groww',
  },
  {
    name: 'INDmoney',
    category: 'stocks',
    url: 'https://indmoney.com',
    android_package: 'in.indwealth',
  },
  {
    name: 'Paytm Money',
    category: 'stocks',
    url: 'https://paytmmoney.com',
    android_package: 'com.paytmmoney',
  },
  {
    name: 'Upstox',
    category: 'stocks',
    url: 'https://upstox.com',
    android_package: 'in.upstox.app',
  },
  {
    name: 'Zerodha Kite',
    category: 'stocks',
    url: 'https://zerodha.com',
    android_package: 'com.zerodha.kite3',
  },
  {
    name: 'CoinDCX',
    category: 'crypto',
    url: 'https://coindcx.com',
    android_package: 'com.coindcx.btc',
  },
  {
    name: 'CoinSwitch',
    category: 'crypto',
    url: 'https://coinswitch.co',
    android_package: 'com.coinswitch.kuber',
  },
  { name: 'Mudrex', category: 'crypto', url: 'https://mudrex.com', android_package: null },
  {
    name: 'ZebPay',
    category: 'crypto',
    url: 'https://zebpay.com',
    android_package: 'zebpay.Application',
  },
];
