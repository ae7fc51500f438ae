import type { billsEn } from './en';

export const billsHi: typeof billsEn = {
  sent: 'बिल बाँटा',
  start: 'बिल बाँटें',
  startFromRide: 'किराया बाँटें',
  amount: 'आपने कुल कितना दिया',
  title: 'किस चीज़ का खर्च था?',
  upiId: 'आपकी UPI ID',
  upiIdHint: 'यह इस चैट में सबको दिखेगी।',
  people: 'किन लोगों में बाँटें',
  send: 'हिसाब भेजें',
  summary: '{{title}} · {{amount}} का हिसाब',
  ways_one: '{{amount}}',
  ways_other: '{{amount}}, {{count}} लोगों में',
  pay: '{{amount}} पे करें',
  paid: 'दे दिए',
  unpaid: 'अभी बाकी',
  markPaid: 'पेड मार्क करें',
  markUnpaid: 'अनपेड मार्क करें',
  payTo: '{{upiId}} को',
  noMoneyMoved: 'Tapri पैसे नहीं भेजता। सब अपने UPI ऐप से पे करते हैं और यहाँ मार्क करते हैं।',
  noUpiApp: 'कोई UPI ऐप नहीं खुला। UPI ID कॉपी कर दी है।',
};
