import type { miniAppsEn } from './en';

export const miniAppsHi: typeof miniAppsEn = {
  title: 'मिनी-ऐप',
  empty: 'अभी कोई मिनी-ऐप नहीं',
  emptyHint: 'बाद में फिर देखें।',
  privacy:
    'मिनी-ऐप आपका अकाउंट या चैट नहीं देख सकते। Tapri के अपने मिनी-ऐप साइन आउट तक इस फ़ोन पर आपकी एंट्री याद रखते हैं। बाकी हर बार नए सिरे से खुलते हैं।',
  previousPage: 'पिछला पेज',
  reload: 'फिर लोड करें',
  failed: 'यह मिनी-ऐप लोड नहीं हुआ',
  leave: '{{title}} से बाहर जाएँ?',
  leaveForSite: 'यह लिंक आपके ब्राउज़र में {{host}} खोलेगा।',
  leaveForApp: 'यह लिंक आपके फ़ोन का कोई दूसरा ऐप खोलेगा।',
  openLink: 'लिंक खोलें',
};
