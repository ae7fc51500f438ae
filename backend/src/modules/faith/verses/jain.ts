export const jain = [
  {
    reference: { en: 'Tattvartha Sutra 5.21', hi: 'तत्त्वार्थ सूत्र 5.21' },
    text: {
      en: 'Living beings are here to help one another.',
      hi: 'जीव एक-दूसरे के उपकार के लिए हैं।',
    },
  },
  {
    reference: {
      en: 'Khamemi Savve Jiva, from the Pratikramana',
      hi: 'खामेमि सव्वे जीवा, प्रतिक्रमण से',
    },
    text: {
      en: 'I forgive every being, and ask every being to forgive me. All are my friends, and none is my enemy.',
      hi: 'मेरी ओर से सब जीवों को क्षमा, और सब जीव मुझे क्षमा करें। सबसे मेरी मित्रता है, किसी से बैर नहीं।',
    },
  },
  {
    reference: { en: 'Uttaradhyayana Sutra 10.1', hi: 'उत्तराध्ययन सूत्र 10.1' },
    text: {
      en: 'A life falls as a faded leaf does, when its days are done. Do not waste even a moment.',
      hi: 'दिन पूरे होने पर जीवन पीले पत्ते की तरह झड़ जाता है। एक पल भी मत गँवाओ।',
    },
  },
  {
    reference: { en: 'Acharanga Sutra 1.2.3', hi: 'आचारांग सूत्र 1.2.3' },
    text: {
      en: 'Every creature loves its life, welcomes comfort and shrinks from pain.',
      hi: 'हर जीव को अपना जीवन प्यारा है। वह सुख चाहता है और दुख से बचता है।',
    },
  },
  {
    reference: { en: 'Dashavaikalika Sutra, chapter 8', hi: 'दशवैकालिक सूत्र, अध्याय 8' },
    text: {
      en: 'Quiet your anger with calm, pride with gentleness, deceit with honesty, and greed with contentment.',
      hi: 'क्रोध को शांति से, अहंकार को नम्रता से, छल को सरलता से और लोभ को संतोष से जीतो।',
    },
  },
  {
    reference: { en: 'the Namokar Mantra', hi: 'णमोकार मंत्र' },
    text: {
      en: 'I bow to the victors and to the liberated, to the guides and the teachers, and to every monk and nun in the world.',
      hi: 'अरिहंतों और सिद्धों को, आचार्यों और उपाध्यायों को, और लोक के सभी साधु-साध्वियों को मेरा नमन।',
    },
  },
  {
    reference: { en: 'Uttaradhyayana Sutra 9.48', hi: 'उत्तराध्ययन सूत्र 9.48' },
    text: {
      en: 'Mountains of gold would not be enough for the greedy. Wanting is as endless as the sky.',
      hi: 'लोभी के लिए सोने के पहाड़ भी कम हैं। इच्छा आकाश की तरह अनंत है।',
    },
  },
  {
    reference: { en: 'Tattvartha Sutra 1.1', hi: 'तत्त्वार्थ सूत्र 1.1' },
    text: {
      en: 'To see rightly, know rightly and live rightly: together these are the way to freedom.',
      hi: 'सही दृष्टि, सही ज्ञान और सही आचरण: ये तीनों मिलकर मोक्ष का मार्ग हैं।',
    },
  },
  {
    reference: { en: 'Dashavaikalika Sutra 4.10', hi: 'दशवैकालिक सूत्र 4.10' },
    text: {
      en: 'Understanding comes first, and compassion follows it.',
      hi: 'पहले ज्ञान आता है, और उसके पीछे दया।',
    },
  },
  {
    reference: { en: 'Uttaradhyayana Sutra 20.37', hi: 'उत्तराध्ययन सूत्र 20.37' },
    text: {
      en: 'You make your own sorrow and your own joy. You are your own friend and your own foe.',
      hi: 'अपना दुख और सुख तुम खुद बनाते हो। तुम ही अपने मित्र हो, तुम ही अपने शत्रु।',
    },
  },
  {
    reference: { en: 'Dashavaikalika Sutra 1.1', hi: 'दशवैकालिक सूत्र 1.1' },
    text: {
      en: 'The greatest blessing is dharma: harming none, holding yourself in check, and living austerely.',
      hi: 'धर्म सबसे बड़ा मंगल है: अहिंसा, संयम और तप।',
    },
  },
  {
    reference: { en: 'Tattvartha Sutra, chapter 7', hi: 'तत्त्वार्थ सूत्र, अध्याय 7' },
    text: {
      en: 'Be a friend to all, glad for the good, tender to the suffering, and even-minded with the rude.',
      hi: 'सबसे मित्रता रखो, गुणी को देखकर खुश हो, दुखी पर करुणा करो, और रूखे लोगों के साथ समभाव रखो।',
    },
  },
  {
    reference: { en: 'Acharanga Sutra 1.4.1', hi: 'आचारांग सूत्र 1.4.1' },
    text: {
      en: 'Whatever breathes is not to be killed, ordered about, enslaved or tormented.',
      hi: 'जो भी साँस लेता है, उसे न मारो, न उस पर हुक्म चलाओ, न दास बनाओ, न सताओ।',
    },
  },
  {
    reference: { en: 'Uttaradhyayana Sutra 9.34', hi: 'उत्तराध्ययन सूत्र 9.34' },
    text: {
      en: 'One victory over yourself is greater than defeating a million in battle.',
      hi: 'खुद पर एक जीत युद्ध में दस लाख को हराने से बड़ी है।',
    },
  },
];
