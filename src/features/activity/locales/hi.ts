import type { activityEn } from './en';

export const activityHi: typeof activityEn = {
  title: 'ऐक्टिविटी',
  empty: 'अभी सब शांत है',
  emptyHint: 'लाइक, कमेंट, मेंशन और नए दोस्त यहाँ दिखेंगे।',
  new: 'नया · {{when}}',
  people_zero: '{{name}}',
  people_one: '{{name}} और 1 अन्य',
  people_other: '{{name}} और {{count}} अन्य',
  rows: {
    like: '{{people}} ने आपके {{post}} को लाइक किया',
    comment: '{{people}} ने आपके {{post}} पर कमेंट किया',
    reply: '{{people}} ने आपको जवाब दिया',
    mention: '{{people}} ने आपको मेंशन किया',
    friend: '{{people}} से अब आपकी दोस्ती है',
  },
  notice: {
    like: '{{people}} ने आपकी पोस्ट लाइक की',
    comment: '{{people}} ने कमेंट किया',
    mention: '{{people}} ने आपको मेंशन किया',
    friend: '{{people}} ने आपकी फ़्रेंड रिक्वेस्ट स्वीकार की',
  },
};
