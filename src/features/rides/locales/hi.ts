import type { ridesEn } from './en';

export const ridesHi: typeof ridesEn = {
  title: 'राइड की तुलना',
  ends: { pickup: 'पिकअप', drop: 'ड्रॉप' },
  unset: { pickup: 'कहाँ से?', drop: 'कहाँ जाना है?' },
  swap: 'पिकअप और ड्रॉप आपस में बदलें',
  empty: 'सबसे सस्ती राइड ढूँढें',
  emptyHint: 'बाइक, ऑटो और कैब की तुलना के लिए पिकअप और ड्रॉप चुनें।',
  vehicles: { all: 'सभी', bike: 'बाइक', auto: 'ऑटो', cab: 'कैब', pool: 'पूल' },
  distance: 'करीब {{km}} किमी · अनुमान',
  times: '~{{eta}}\u00a0मिनट दूर · {{trip}}\u00a0मिनट\u00a0सफ़र',
  lowest: 'सबसे कम',
  nightRate: 'रात का रेट',
  bases: {
    official: '{{vehicles}}: शहर के सरकारी रेट से।',
    drivers: '{{vehicles}}: लोकल ड्राइवरों के रेट से।',
    adjusted: '{{vehicles}}: पुराने सरकारी रेट में महँगाई जोड़कर।',
    assumed: '{{vehicles}}: हमारे माने हुए आम रेट से।',
  },
  finalFare: 'समय आम ट्रैफ़िक और इंतज़ार के हिसाब से है। फ़ाइनल किराया कंपनी के ऐप में दिखेगा।',
  changeTrip: 'दूसरा सफ़र चुनें',
  card: {
    send: 'चैट में भेजें',
    title: '{{name}} तक',
    detail: '{{vehicle}} · {{fare}} · ~{{minutes}}\u00a0मिनट',
    open: 'राइड की तुलना करें',
  },
};
