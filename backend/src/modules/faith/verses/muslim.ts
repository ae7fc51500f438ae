export const muslim = [
  {
    reference: { en: 'Quran 94:5–6', hi: 'क़ुरआन 94:5–6' },
    text: {
      en: 'Ease comes along with hardship. Be sure of it: ease comes along with hardship.',
      hi: 'मुश्किल के साथ आसानी आती है। यकीन रखो: मुश्किल के साथ आसानी आती है।',
    },
  },
  {
    reference: { en: 'Quran 2:286', hi: 'क़ुरआन 2:286' },
    text: {
      en: 'Allah asks of no soul more than it can carry.',
      hi: 'अल्लाह किसी जान पर उसकी ताकत से ज़्यादा बोझ नहीं डालता।',
    },
  },
  {
    reference: { en: 'Quran 13:28', hi: 'क़ुरआन 13:28' },
    text: {
      en: 'It is in remembering Allah that hearts grow calm.',
      hi: 'दिलों को सुकून अल्लाह की याद में ही मिलता है।',
    },
  },
  {
    reference: { en: 'Quran 20:114', hi: 'क़ुरआन 20:114' },
    text: {
      en: 'My Lord, let me grow in knowledge.',
      hi: 'ऐ मेरे रब, मेरा इल्म बढ़ा दे।',
    },
  },
  {
    reference: { en: 'Quran 2:186', hi: 'क़ुरआन 2:186' },
    text: {
      en: 'When My servants ask about Me, I am close. I answer whoever calls to Me.',
      hi: 'जब मेरे बंदे मेरे बारे में पूछें, तो मैं करीब हूँ। जो मुझे पुकारता है, मैं उसे जवाब देता हूँ।',
    },
  },
  {
    reference: { en: 'Quran 49:13', hi: 'क़ुरआन 49:13' },
    text: {
      en: 'We made you peoples and tribes so that you would come to know each other.',
      hi: 'हमने तुम्हारी कौमें और कबीले बनाए, ताकि तुम एक-दूसरे को पहचानो।',
    },
  },
  {
    reference: { en: 'Quran 39:53', hi: 'क़ुरआन 39:53' },
    text: {
      en: "However far you have gone wrong, never give up on Allah's mercy.",
      hi: 'तुम कितना भी भटक गए हो, अल्लाह की रहमत से मायूस मत होना।',
    },
  },
  {
    reference: { en: 'Quran 41:34', hi: 'क़ुरआन 41:34' },
    text: {
      en: 'Answer a wrong with something better, and an enemy may turn into a dear friend.',
      hi: 'बुराई का जवाब भलाई से दो, तो दुश्मन भी जिगरी दोस्त बन सकता है।',
    },
  },
  {
    reference: { en: 'Quran 2:153', hi: 'क़ुरआन 2:153' },
    text: {
      en: 'Look for help in patience and in prayer. Allah stays with the patient.',
      hi: 'सब्र और नमाज़ से मदद लो। अल्लाह सब्र करने वालों के साथ है।',
    },
  },
  {
    reference: { en: 'Quran 17:24', hi: 'क़ुरआन 17:24' },
    text: {
      en: 'My Lord, be tender with my parents, who raised me when I was small.',
      hi: 'ऐ मेरे रब, मेरे माँ-बाप पर रहम कर, जिन्होंने बचपन में मुझे पाला।',
    },
  },
  {
    reference: { en: 'Quran 93:3–4', hi: 'क़ुरआन 93:3–4' },
    text: {
      en: 'Your Lord has not left you, and is not displeased. What lies ahead is better for you than what came before.',
      hi: 'तुम्हारे रब ने न तुम्हें छोड़ा है, न वह नाराज़ है। जो आगे है, वह तुम्हारे लिए पहले से बेहतर है।',
    },
  },
  {
    reference: { en: 'Quran 25:63', hi: 'क़ुरआन 25:63' },
    text: {
      en: 'Those who serve the Most Merciful tread gently on the earth, and answer rudeness with peace.',
      hi: 'रहमान के बंदे ज़मीन पर नरमी से चलते हैं, और बदतमीज़ी का जवाब सलाम से देते हैं।',
    },
  },
  {
    reference: { en: 'Quran 1:5–6', hi: 'क़ुरआन 1:5–6' },
    text: {
      en: 'We worship only You, and turn only to You for help. Show us the straight way.',
      hi: 'हम सिर्फ़ तेरी इबादत करते हैं, और सिर्फ़ तुझसे मदद माँगते हैं। हमें सीधी राह दिखा।',
    },
  },
  {
    reference: { en: 'Quran 2:201', hi: 'क़ुरआन 2:201' },
    text: {
      en: 'Our Lord, grant us what is good in this life and in the next, and keep us from the Fire.',
      hi: 'ऐ हमारे रब, हमें दुनिया और आख़िरत, दोनों में भलाई दे, और हमें आग के अज़ाब से बचा।',
    },
  },
];
