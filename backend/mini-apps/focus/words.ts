const en = {
  page: {
    title: 'Focus timer',
    length: 'Length of a round',
    short: '15 min',
    medium: '25 min',
    long: '50 min',
    reset: 'Reset',
    skip: 'Skip',
    hint: 'The timer keeps counting while your phone is locked, but it chimes only while you can see it.',
  },
  takeBreak: 'Take a break',
  focus: (round: number) => `Focus · round ${round}`,
  start: 'Start',
  pause: 'Pause',
};

const hi: typeof en = {
  page: {
    title: 'फ़ोकस टाइमर',
    length: 'एक राउंड का समय',
    short: '15 मिनट',
    medium: '25 मिनट',
    long: '50 मिनट',
    reset: 'रीसेट',
    skip: 'स्किप',
    hint: 'फ़ोन लॉक होने पर भी टाइमर चलता रहता है, पर घंटी तभी बजती है जब यह स्क्रीन पर हो।',
  },
  takeBreak: 'ब्रेक लें',
  focus: round => `फ़ोकस · राउंड ${round}`,
  start: 'शुरू करें',
  pause: 'रोकें',
};

export const WORDS = { en, hi };
