import type { investingEn } from './en';

export const investingHi: typeof investingEn = {
  title: 'निवेश',
  stocks: 'स्टॉक और फ़ंड',
  crypto: 'क्रिप्टो',
  risk: 'इनमें से किसी में भी पैसा डूब सकता है। Tapri सिर्फ़ ऐप खोलता है, कोई सलाह नहीं देता।',
};
