export const vitalsEn = {
  title: 'Vitals',
  onlyYou: 'Only you',
  save: 'Save',
  labelled: '{{label}}: {{value}}',

  measures: { sleep_h: 'Sleep', mood: 'Mood', energy: 'Energy', water_glasses: 'Water' },
  units: { sleep_h: 'h', water_glasses_one: 'glass', water_glasses_other: 'glasses' },
  amounts: {
    sleep_h: '{{count}} h',
    mood: '{{count}} of 5',
    energy: '{{count}} of 5',
    water_glasses_one: '{{count}} glass',
    water_glasses_other: '{{count}} glasses',
  },

  checkIn: {
    title: 'Check-in',
    today: "Today's check-in",
    less: { sleep_h: 'Less sleep', water_glasses: 'Less water' },
    more: { sleep_h: 'More sleep', water_glasses: 'More water' },
    saved: 'Saved',
    waiting: "Saved on this phone. It will be sent when you're connected.",
    refused: "This wasn't saved. {{reason}}",
    dropped:
      "Your health data was deleted on another phone, so check-ins waiting here weren't sent.",
    missedDay: 'Fill in a missed day',
  },

  discard: {
    title: 'Leave without saving?',
    message: "What you've changed here isn't saved yet.",
    confirm: 'Discard',
  },

  charts: {
    span: '{{count}} days',
    average: '{{amount}} on average',
    nothingInSpan: 'No check-ins in these days',
    noCheckIn: 'No check-in',
    dayLabel: '{{measure}}, {{day}}: {{amount}}',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    fillIn: 'Fill in',
    edit: 'Edit',
    emptyTitle: 'No check-ins to show',
    emptyHint:
      "Save today's check-in to start your charts. To track your cycle too, turn it on in the settings above.",
  },

  cycle: {
    title: 'Cycle',
    nextPeriod: 'Next period',
    around: 'Around {{date}}',
    dueToday: 'Estimated to start today',
    dueIn_one: 'Estimated to start tomorrow',
    dueIn_other: 'Estimated to start in {{count}} days',
    overdue_one: 'It was estimated for yesterday',
    overdue_other: 'It was estimated for {{count}} days ago',
    logMore: 'Log more cycles',
    logMoreHint: 'An estimate needs two periods.',
    estimate:
      "A prediction is an estimate from your past cycles. Don't rely on it as contraception or medical advice.",
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    logged: 'Period',
    predicted: 'Predicted',
    history: 'Recent periods',
    range: '{{start}} – {{end}}',
    started: 'Started {{start}}',
  },

  period: {
    log: 'Log a period',
    edit: 'Edit period',
    start: 'First day',
    end: 'Last day',
    noEnd: 'Not ended yet',
    clearEnd: 'Clear last day',
    symptoms: 'Symptoms',
    otherSymptom: 'Another symptom',
    addSymptom: 'Add symptom',
    delete: 'Delete period',
    deleteTitle: 'Delete this period?',
    deleteMessage: "Its dates and symptoms go for good. This can't be undone.",
  },

  symptoms: {
    cramps: 'Cramps',
    headache: 'Headache',
    bloating: 'Bloating',
    tiredness: 'Tiredness',
    backache: 'Backache',
    acne: 'Acne',
    nausea: 'Nausea',
    cravings: 'Cravings',
    irritability: 'Irritability',
  },

  settings: {
    title: 'Vitals settings',
    privacy: 'No friend or moderator can see your health data. It is never shared or used for ads.',
    tracking: 'Cycle tracking',
    trackingHint:
      'Log periods and symptoms, and see an estimate of your next period. They are stored with your account.',
    openCycle: 'Open Cycle',
    turnOffTitle: 'Turn off cycle tracking?',
    keepLogs: 'Turn off and keep logs',
    turnOffAndDelete: 'Turn off and delete logs',
    deleteAll: 'Delete all health data',
    deleteAllTitle: 'Delete all health data?',
    deleteAllMessage:
      "Every check-in, period and symptom goes from your account and your phones. This can't be undone.",
    deleteAllConfirm: 'Delete everything',
    deleted: 'Your health data is deleted',
  },
};
