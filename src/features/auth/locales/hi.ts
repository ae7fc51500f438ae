import type { authEn } from './en';

export const authHi: typeof authEn = {
  signInAgain: 'फिर से साइन इन करें',
  headline: 'आपके लोग,\nआपका दिन,',
  headlineEnd: 'एक Tapri',
  pitch: 'चैट, कॉल, शेयर और आना-जाना, सब एक जगह।',
  phone: {
    choice: 'फ़ोन',
    label: 'फ़ोन नंबर',
    smallPrint: 'हम SMS से 6 अंकों का कोड भेजेंगे। आपकी उम्र कम से कम 13 साल होनी चाहिए।',
  },
  email: {
    choice: 'ईमेल',
    label: 'ईमेल पता',
    smallPrint: 'हम ईमेल से 6 अंकों का कोड भेजेंगे। आपकी उम्र कम से कम 13 साल होनी चाहिए।',
  },
  sendCode: 'कोड भेजें',
  codeTitle: 'अपना कोड डालें',
  codeSentTo: 'हमने इसे {{identifier}} पर भेजा है।',
  codeLabel: '6 अंकों का कोड',
  verify: 'आगे बढ़ें',
  resend: 'नया कोड भेजें',
  resendIn: 'नया कोड {{seconds}} सेकंड बाद',
  noText: 'SMS नहीं आया? भीड़ वाले दिन SMS खत्म हो सकते हैं। नए हैं, तो वापस जाकर ईमेल से जुड़ें।',
  resent: 'नया कोड भेज दिया है।',
  update: {
    title: 'Tapri अपडेट करें',
    hint: 'यह वर्शन अब कनेक्ट नहीं हो सकता। जो अभी भेजा नहीं गया, वह सेव है और अपडेट के बाद चला जाएगा।',
    open: 'अपडेट करें',
  },
};
