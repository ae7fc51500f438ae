const en = {
  page: {
    semester: "This semester's subjects",
    add: 'Add a subject',
    earlier: 'Earlier semesters, if any',
    creditsSoFar: 'Credits so far',
    creditsSoFarRule: 'Credits so far are from 0 to 999.',
    cgpaSoFar: 'CGPA so far',
    cgpaSoFarRule: 'A CGPA is from 0 to 10.',
    hint: 'If your college uses other letters, pick the grade by its points.',
    subject: 'Subject',
    credits: 'Credits',
    creditsRule: 'A subject has from 0 to 40 credits.',
    grade: 'Grade',
    pick: 'Pick',
    remove: 'Remove this subject',
  },
  halfFilled: "A half-filled row isn't counted.",
  counted: (credits: number) => `Credits counted: ${credits}`,
  fillIn: 'Fill in your credits and grades.',
};

const hi: typeof en = {
  page: {
    semester: 'इस सेमेस्टर के सब्जेक्ट',
    add: 'सब्जेक्ट जोड़ें',
    earlier: 'पिछले सेमेस्टर, अगर हों',
    creditsSoFar: 'अब तक के क्रेडिट',
    creditsSoFarRule: 'अब तक के क्रेडिट 0 से 999 तक लिखें।',
    cgpaSoFar: 'अब तक का CGPA',
    cgpaSoFarRule: 'CGPA 0 से 10 तक होता है।',
    hint: 'आपके कॉलेज में ग्रेड के अक्षर अलग हों, तो पॉइंट देखकर चुनें।',
    subject: 'सब्जेक्ट',
    credits: 'क्रेडिट',
    creditsRule: 'एक सब्जेक्ट के 0 से 40 तक क्रेडिट होते हैं।',
    grade: 'ग्रेड',
    pick: 'चुनें',
    remove: 'यह सब्जेक्ट हटाएँ',
  },
  halfFilled: 'आधी भरी लाइन नहीं गिनी जाती।',
  counted: credits => `गिने गए क्रेडिट: ${credits}`,
  fillIn: 'अपने क्रेडिट और ग्रेड भरें।',
};

export const WORDS = { en, hi };
