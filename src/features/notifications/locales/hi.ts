import type { notificationsEn } from './en';

export const notificationsHi: typeof notificationsEn = {
  title: 'नोटिफ़िकेशन',
  allPhones: 'आपके सभी फ़ोन पर',
  thisPhone: 'इस फ़ोन पर',
  preferences: {
    messages: { title: 'मैसेज', hint: 'आपकी चैट और ग्रुप के नए मैसेज।' },
    show_previews: { title: 'प्रीव्यू दिखाएँ', hint: 'नोटिफ़िकेशन में मैसेज का टेक्स्ट दिखेगा।' },
    calls: { title: 'कॉल', hint: 'इनकमिंग और मिस्ड कॉल। Tapri खुला हो तो घंटी हमेशा बजती है।' },
    activity: { title: 'ऐक्टिविटी', hint: 'लाइक, कमेंट, मेंशन और नए दोस्त।' },
  },
  stayConnected: {
    title: 'कनेक्टेड रहें',
    hint: 'Tapri बंद होने पर भी कॉल और मैसेज पाएँ। बैटरी थोड़ी ज़्यादा लगती है।',
  },
  access: {
    title: 'नोटिफ़िकेशन चालू करें',
    reason: 'दोस्त मैसेज या कॉल करें, तो तुरंत पता चले।',
    ask: 'चालू करें',
  },
  denied: {
    title: 'नोटिफ़िकेशन बंद हैं',
    reason: 'फ़ोन की सेटिंग में इनकी अनुमति दें, ताकि मैसेज और कॉल का पता चले।',
  },
  offer: {
    title: 'कोई कॉल न छूटे',
    reason:
      'Tapri बंद होने पर भी कॉल और मैसेज आ सकते हैं। एक साइलेंट नोटिफ़िकेशन दिखेगा और बैटरी थोड़ी ज़्यादा लगेगी।',
  },
  notNow: 'अभी नहीं',
  onlyWhileOpen: 'इस फ़ोन पर कॉल और मैसेज तभी आते हैं जब Tapri खुला हो।',

  newMessage: 'नया मैसेज',
  sentFile: 'फ़ाइल भेजी',
  friendRequest: 'आपको फ़्रेंड रिक्वेस्ट भेजी है',
  missed: { audio: 'मिस्ड ऑडियो कॉल', video: 'मिस्ड वीडियो कॉल' },
  connected: 'कॉल और मैसेज के लिए तैयार',
  channels: {
    chat: 'मैसेज',
    ring: 'इनकमिंग कॉल',
    missed_call: 'मिस्ड कॉल',
    friend_request: 'फ़्रेंड रिक्वेस्ट',
    activity: 'लाइक, कमेंट और मेंशन',
    plan_reminder: 'प्लान के रिमाइंडर',
    vitals_reminder: 'रोज़ के रिमाइंडर',
    service: 'बैकग्राउंड में चालू',
  },
};
