import type { pricesEn } from './en';

export const pricesHi: typeof pricesEn = {
  title: 'सही दाम',
  search: 'प्रोडक्ट खोजें',
  start: 'क्या खरीदना है?',
  startHint: 'प्रोडक्ट का नाम अंग्रेज़ी में लिखें और देखें कि किस स्टोर पर सस्ता है।',
  empty: 'इसके दाम अभी नहीं मिले',
  emptyHint: 'अंग्रेज़ी में और कम शब्दों में लिखें, या नीचे किसी स्टोर पर खोजें।',
  noCatalogue: 'यहाँ अभी कोई दाम नहीं हैं',
  noCatalogueHint: 'अभी किसी स्टोर के दाम नहीं जोड़े गए हैं। आप नीचे किसी स्टोर पर खोज सकते हैं।',
  stores_one: '{{count}} स्टोर',
  stores_other: '{{count}} स्टोर',
  less: '{{amount}} कम',
  checkedJustNow: 'अभी चेक किया',
  checkedMinutesAgo: '{{count}} मिनट पहले का दाम',
  checkedHoursAgo_one: '{{count}} घंटा पहले का दाम',
  checkedHoursAgo_other: '{{count}} घंटे पहले का दाम',
  checkedDaysAgo_one: 'कल चेक किया',
  checkedDaysAgo_other: '{{count}} दिन पहले का दाम',
  note: 'दाम में डिलीवरी शामिल नहीं है, और ये बदल सकते हैं। फ़ाइनल दाम स्टोर के पेज पर देखें।',
  otherStores: 'दूसरे स्टोर पर खोजें',
  card: { send: '{{title}} चैट में भेजें', detail: '{{store}} पर {{amount}}', open: 'दाम की तुलना करें' },
};
