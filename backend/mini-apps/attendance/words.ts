function classes(count: number): string {
  return count === 1 ? '1 class' : `${count} classes`;
}

const en = {
  page: {
    title: 'Attendance',
    question: 'How many classes can I miss?',
    subject: 'Subject name',
    add: 'Add a subject',
    went: 'Went to one',
    missed: 'Missed one',
    remove: 'Remove this subject',
    confirmRemoval: 'Remove it and its classes',
    held: 'Classes held',
    heldRule: 'Classes held is a whole number from 1 to 9,999.',
    attended: 'You attended',
    attendedRule: 'Classes attended is a whole number from 0 to 9,999.',
    needed: 'Attendance you need (%)',
    neededRule: 'The attendance you need is from 1 to 100, with two decimals at most.',
  },
  unnamed: (place: number) => `Subject ${place}`,
  ask: 'Can you skip it?',
  fillIn: 'Fill in your classes so far to find out.',
  check: 'Check your numbers',
  tooMany: "You can't attend more than were held.",
  standing: (percent: number) => `You're at ${percent}%.`,
  canMiss: (count: number) => `You can miss ${classes(count)}`,
  staysAbove: (percent: number) => `After that you'll still have at least ${percent}%.`,
  missNone: "Don't miss the next one",
  fallsUnder: (percent: number) => `One absence takes you under ${percent}%.`,
  outOfReach: '100% is out of reach',
  staysMissed: 'A missed class stays missed.',
  attend: (count: number) => `Attend ${classes(count)} in a row`,
  bringsBack: (percent: number) => `That brings you back to ${percent}%.`,
};

export type Words = typeof en;

const hi: Words = {
  page: {
    title: 'अटेंडेंस',
    question: 'कितनी क्लास छोड़ सकते हैं?',
    subject: 'विषय का नाम',
    add: 'विषय जोड़ें',
    went: 'एक अटेंड की',
    missed: 'एक छूटी',
    remove: 'यह विषय हटाएँ',
    confirmRemoval: 'विषय और उसकी क्लास हटाएँ',
    held: 'कुल क्लास',
    heldRule: 'कुल क्लास में 1 से 9,999 तक की पूरी संख्या लिखें।',
    attended: 'आपने अटेंड कीं',
    attendedRule: 'अटेंड की गई क्लास में 0 से 9,999 तक की पूरी संख्या लिखें।',
    needed: 'ज़रूरी अटेंडेंस (%)',
    neededRule: 'ज़रूरी अटेंडेंस 1 से 100 तक लिखें, दशमलव के बाद दो अंकों तक।',
  },
  unnamed: place => `विषय ${place}`,
  ask: 'क्लास छोड़ सकते हैं?',
  fillIn: 'जानने के लिए अब तक की क्लास भरें।',
  check: 'अपने नंबर चेक करें',
  tooMany: 'जितनी क्लास हुईं, उससे ज़्यादा अटेंड नहीं हो सकतीं।',
  standing: percent => `आपकी अटेंडेंस ${percent}% है।`,
  canMiss: count => `आप ${count} क्लास छोड़ सकते हैं`,
  staysAbove: percent => `इसके बाद भी कम से कम ${percent}% रहेगी।`,
  missNone: 'अगली क्लास न छोड़ें',
  fallsUnder: percent => `एक भी छूटी तो ${percent}% से कम हो जाएगी।`,
  outOfReach: 'अब 100% नहीं हो सकती',
  staysMissed: 'छूटी हुई क्लास वापस नहीं आती।',
  attend: count => `लगातार ${count} क्लास अटेंड करें`,
  bringsBack: percent => `इससे यह फिर ${percent}% हो जाएगी।`,
};

export const WORDS = { en, hi };
