import type { chatListEn } from './en';

export const chatListHi: typeof chatListEn = {
  title: 'चैट',
  newChat: 'नई चैट',
  start: 'चैट शुरू करें',
  unread: '{{count}} अनरीड',
  mentioned: 'आपका ज़िक्र है',
  starredTitle: 'स्टार वाले मैसेज',
  noStars: 'अभी कुछ स्टार नहीं किया',
  noStarsHint: 'मैसेज यहाँ रखने के लिए उसे दबाए रखें और “स्टार करें” चुनें।',
  draft: 'ड्राफ़्ट:',
  views: {
    all: { label: 'सभी', empty: 'अभी कोई चैट नहीं', hint: 'कोई दोस्त चुनें और हैलो बोलें।' },
    allArchived: { empty: 'आपकी सभी चैट आर्काइव में हैं', hint: 'उन्हें देखने के लिए “आर्काइव” पर टैप करें।' },
    unread: { label: 'अनरीड', empty: 'आपने सब पढ़ लिया', hint: 'नए मैसेज वाली चैट यहाँ दिखेंगी।' },
    groups: { label: 'ग्रुप', empty: 'अभी कोई ग्रुप नहीं', hint: 'अपने दोस्तों को एक चैट में लाएँ।' },
    archived: {
      label: 'आर्काइव',
      empty: 'आर्काइव खाली है',
      hint: 'चैट यहाँ रखने के लिए उसे दबाए रखें और “चैट आर्काइव करें” चुनें।',
    },
  },
  preferences: {
    pinned: { label: 'पिन की हुई', set: 'चैट पिन करें', unset: 'चैट अनपिन करें' },
    muted: { label: 'म्यूट है', set: 'चैट म्यूट करें', unset: 'चैट अनम्यूट करें' },
    archived: { set: 'चैट आर्काइव करें', unset: 'आर्काइव से निकालें' },
  },
  search: {
    label: 'चैट और मैसेज खोजें',
    inChat: 'इस चैट में खोजें',
    inChatHint: 'मैसेज, फ़ाइल, पोल या बिल को उसके किसी भी शब्द से खोजें।',
    messages: 'मैसेज',
    onThisPhone: 'इस फ़ोन के मैसेज',
    empty: 'कोई मैसेज नहीं मिला',
    hint: 'कोई और शब्द लिखें, या बस उसके शुरू के अक्षर।',
  },
};
