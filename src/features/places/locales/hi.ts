import type { placesEn } from './en';

export const placesHi: typeof placesEn = {
  search: 'जगह खोजें',
  searchHint: 'भारत के किसी इलाके, स्टेशन, कैंपस, मॉल या शहर का नाम लिखें।',
  noMatch: 'ऐसी कोई जगह नहीं मिली',
  noMatchHint: 'नाम अंग्रेज़ी में लिखें, या आसपास का इलाका या शहर खोजें।',
  recent: 'हाल की जगहें',
  useMyLocation: 'मेरी लोकेशन लें',
  locating: 'लोकेशन ढूँढ रहे हैं…',
  myLocation: 'मेरी लोकेशन',
  denied: 'Tapri आपकी लोकेशन नहीं देख सकता। जगह का नाम लिखें, या सेटिंग में अनुमति दें।',
  notLocated: 'आपकी लोकेशन नहीं मिली। देखें कि लोकेशन चालू है, या जगह का नाम लिखें।',
  pickOnMap: 'मैप पर चुनें',
  mapHint: 'मैप खिसकाकर पिन को अपनी जगह पर लाएँ।',
  usePin: 'यह जगह चुनें',
  pinnedSpot: 'पिन की हुई जगह',
  near: '{{name}} के पास',
  inexact: 'सटीक जगह नहीं · {{region}}',
  dropPin: 'पिन लगाएँ',
  osmCredit:
    '© OpenStreetMap के योगदानकर्ता (ODbL, openstreetmap.org/copyright)। शहरों का डेटा GeoNames (CC BY 4.0) से।',
  credit: 'शहरों का डेटा GeoNames (CC BY 4.0) से। शहर के अंदर की लोकेशन अंदाज़न हैं।',
};
