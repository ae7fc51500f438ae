export const MINI_APPS = [
  {
    id: 'attendance',
    title: { en: 'Attendance', hi: 'अटेंडेंस' },
    description: { en: 'How many classes can I miss?', hi: 'कितनी क्लास छोड़ सकते हैं?' },
    icon: 'event-available',
    url: { en: '/apps/attendance/', hi: '/apps/attendance/?lang=hi' },
  },
  {
    id: 'cgpa',
    title: { en: 'CGPA', hi: 'CGPA' },
    description: {
      en: 'Turn your grades into your SGPA and CGPA',
      hi: 'अपने ग्रेड से SGPA और CGPA निकालें',
    },
    icon: 'school',
    url: { en: '/apps/cgpa/', hi: '/apps/cgpa/?lang=hi' },
  },
  {
    id: 'focus',
    title: { en: 'Focus timer', hi: 'फ़ोकस टाइमर' },
    description: { en: 'Study in rounds, with breaks between', hi: 'राउंड में पढ़ें, बीच में ब्रेक लें' },
    icon: 'timer',
    url: { en: '/apps/focus/', hi: '/apps/focus/?lang=hi' },
  },
];
