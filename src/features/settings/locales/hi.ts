import { FACT_HEADINGS, FACTS } from '@tapri/contract';

import type { settingsEn } from './en';

export const settingsHi: typeof settingsEn = {
  title: 'सेटिंग',
  signOut: 'साइन आउट करें',
  signOutTitle: 'Tapri से साइन आउट करें?',
  signOutMessage: 'इस फ़ोन से आपका Tapri का सारा डेटा हट जाएगा।',
  signOutLoses: 'इस फ़ोन से आपका Tapri का सारा डेटा हट जाएगा। जो अभी गया नहीं, वह भी: {{waiting}}।',
  unsent: {
    message_one: '{{count}} मैसेज',
    message_other: '{{count}} मैसेज',
    post_one: '{{count}} पोस्ट',
    post_other: '{{count}} पोस्ट',
    comment_one: '{{count}} कमेंट',
    comment_other: '{{count}} कमेंट',
    checkIn_one: '{{count}} चेक-इन',
    checkIn_other: '{{count}} चेक-इन',
    change_one: '{{count}} बदलाव',
    change_other: '{{count}} बदलाव',
    draft_one: '{{count}} ड्राफ़्ट',
    draft_other: '{{count}} ड्राफ़्ट',
  },

  language: { title: 'भाषा', phone: 'फ़ोन की भाषा', hint: 'हिंदी अनुवाद एक लैंग्वेज मॉडल (AI) ने लिखा है।' },

  privacy: {
    title: 'प्राइवेसी',
    lastSeen: 'मेरा लास्ट सीन दिखाएँ',
    lastSeenHint: 'दोस्तों को दिखेगा कि आप आखिरी बार कब आए। आपका ऑनलाइन होना उन्हें हमेशा दिखता है।',
    findable: 'नंबर से मुझे ढूँढने दें',
    findableHint: 'जिनके पास आपका नंबर है, वे आपको अपने कॉन्टैक्ट से ढूँढ सकते हैं।',
    blocked: 'ब्लॉक किए गए लोग',
  },

  devices: {
    title: 'साइन-इन डिवाइस',
    current: 'यह डिवाइस',
    unnamed: 'अनजान डिवाइस',
    since: '{{date}}, {{time}} से',
    signOut: '{{name}} से साइन आउट करें',
    askTitle: '{{name}} से साइन आउट करें?',
    askMessage: 'उससे आपका अकाउंट अभी हट जाएगा, और अगली बार ऑनलाइन होने पर सेव किया डेटा मिट जाएगा।',
    hint: 'फ़ोन खो गया, या कोई अनजान फ़ोन दिख रहा है? उसे यहाँ से साइन आउट करें।',
  },

  export: {
    title: 'मेरा डेटा डाउनलोड करें',
    intro_zero: 'अपने डेटा की कॉपी एक zip में पाएँ।',
    intro_one: 'अपने डेटा की कॉपी, {{count}} फ़ाइल ({{size}}) के साथ, एक zip में पाएँ।',
    intro_other: 'अपने डेटा की कॉपी, {{count}} फ़ाइलों ({{size}}) के साथ, एक zip में पाएँ।',
    hint: 'zip सेव होने तक इसी स्क्रीन पर रहें। यह जिसके पास होगी, वह इसे पढ़ सकेगा।',
    start: 'डाउनलोड करें',
    downloading: 'डाउनलोड हो रहा है',
    received: '{{size}} डाउनलोड हुआ',
    share: 'सेव या शेयर करें',
  },

  deletion: {
    title: 'अकाउंट डिलीट करें',
    unsettled: 'आपको {{standing}}। पहले हिसाब बराबर कर लें, क्योंकि अकाउंट डिलीट करने से उधार नहीं मिटता।',
    downloadFirst: 'पहले मेरा डेटा डाउनलोड करें',
    start: 'मेरा अकाउंट डिलीट करें',
    askTitle: '@{{handle}} डिलीट करें?',
    askMessage: 'यह वापस नहीं आएगा। दोबारा साइन अप करने पर सब नए सिरे से शुरू होगा।',
    confirm: 'हमेशा के लिए डिलीट करें',
    done: 'आपका अकाउंट डिलीट हो गया',
  },

  help: {
    title: 'मदद',
    pages: {
      help: 'सवाल और संपर्क',
      safety: 'सुरक्षा और हेल्पलाइन',
      terms: 'शर्तें',
      privacy: 'प्राइवेसी पॉलिसी',
    },
    shareLog: 'इस फ़ोन का लॉग शेयर करें',
    logHint: 'लॉग में लिखा होता है कि कब क्या गड़बड़ हुई। इसमें आपके मैसेज या हेल्थ डेटा नहीं होता।',
    emptyLog: 'कोई गड़बड़ नहीं हुई।',
  },

  suspended: {
    title: 'आपका अकाउंट सस्पेंड है',
    hint: 'आप चैट, कॉल या पोस्ट नहीं कर सकते, और आपकी पोस्ट छिपी हुई हैं।',
  },

  about: {
    title: 'ऐप के बारे में',
    appName: 'Tapri',
    version: 'वर्शन {{version}}',
    credits: 'आभार',
    sources: {
      weather: 'मौसम · CC BY 4.0',
      towns: 'शहर, कुछ के नाम बदले · CC BY 4.0',
      airports: 'एयरपोर्ट',
      festivals: 'त्योहारों की तारीखें',
      typeface: 'फ़ॉन्ट · SIL Open Font License',
      stickers: 'स्टिकर · © Microsoft, MIT License',
      icons: 'आइकन · Apache License 2.0',
    },
    modelWritten:
      'आस्था के वचन और शहरों के अंदर की जगहें एक लैंग्वेज मॉडल (AI) ने लिखी हैं। वचन किसी विद्वान ने नहीं जाँचे हैं, और लोकेशन अंदाज़न हैं।',
  },

  stored: {
    title: 'Tapri क्या सेव करता है',
    intro: 'Tapri में न विज्ञापन हैं, न एनालिटिक्स। आप सेटिंग से अपना डेटा डाउनलोड या डिलीट कर सकते हैं।',
  },

  facts: FACTS.hi,
  factHeadings: FACT_HEADINGS.hi,
};
