export const sikh = [
  {
    reference: {
      en: 'the Mool Mantar, Guru Granth Sahib, Ang 1',
      hi: 'मूल मंतर, गुरु ग्रंथ साहिब, अंग 1',
    },
    text: {
      en: 'There is One, whose name is truth: the maker of all, who fears none and hates none.',
      hi: 'वह एक है, और सत्य उसका नाम है। वह सबको रचने वाला है, जिसे न किसी का डर है, न किसी से बैर।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 62', hi: 'गुरु ग्रंथ साहिब, अंग 62' },
    text: {
      en: 'Truth stands above everything, and a truthful life stands above even that.',
      hi: 'सच सबसे ऊपर है, और सच्चा जीवन उससे भी ऊपर।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 6', hi: 'गुरु ग्रंथ साहिब, अंग 6' },
    text: {
      en: 'Win over your own mind, and you have won the world.',
      hi: 'अपना मन जीत लिया, तो जग जीत लिया।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 1299', hi: 'गुरु ग्रंथ साहिब, अंग 1299' },
    text: {
      en: 'I have no enemy and I know no stranger. I am at home with everyone.',
      hi: 'न कोई मेरा बैरी है, न कोई पराया। मेरी सबसे बनती है।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 8', hi: 'गुरु ग्रंथ साहिब, अंग 8' },
    text: {
      en: 'The air teaches us, water fathers us, and the wide earth is our mother.',
      hi: 'हवा हमारी गुरु है, पानी पिता, और विशाल धरती हमारी माँ।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 1245', hi: 'गुरु ग्रंथ साहिब, अंग 1245' },
    text: {
      en: 'Earn what you eat, and give some of it away. That is how the path is found.',
      hi: 'मेहनत की कमाई खाओ, और उसमें से कुछ बाँटो। राह ऐसे ही मिलती है।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 1349', hi: 'गुरु ग्रंथ साहिब, अंग 1349' },
    text: {
      en: 'The whole world rose from one light. Who, then, is good, and who is bad?',
      hi: 'सारा जग एक ही नूर से उपजा है। फिर कौन भला, और कौन बुरा?',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 470', hi: 'गुरु ग्रंथ साहिब, अंग 470' },
    text: {
      en: 'To be sweet and to be humble is the heart of every virtue.',
      hi: 'मिठास और नम्रता ही सब गुणों का सार हैं।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 1427', hi: 'गुरु ग्रंथ साहिब, अंग 1427' },
    text: {
      en: 'Call that person wise who makes nobody afraid and is afraid of nobody.',
      hi: 'ज्ञानी उसे कहो, जो न किसी को डराता है, न किसी से डरता है।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 473', hi: 'गुरु ग्रंथ साहिब, अंग 473' },
    text: {
      en: 'Even kings are born of a woman. How can anyone call her less?',
      hi: 'राजा भी स्त्री से ही जन्म लेते हैं। उसे कोई कमतर कैसे कहे?',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 441', hi: 'गुरु ग्रंथ साहिब, अंग 441' },
    text: {
      en: 'My mind, you are made of the divine light. Know where you come from.',
      hi: 'मेरे मन, तू उसी ज्योति का रूप है। अपना मूल पहचान।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 611', hi: 'गुरु ग्रंथ साहिब, अंग 611' },
    text: {
      en: 'We have one Father, and every one of us is His child.',
      hi: 'हमारा पिता एक है, और हम सब उसी के बच्चे हैं।',
    },
  },
  {
    reference: { en: 'Guru Granth Sahib, Ang 1381', hi: 'गुरु ग्रंथ साहिब, अंग 1381' },
    text: {
      en: 'Farid, do good to the one who wrongs you, and give anger no room in your heart.',
      hi: 'फ़रीद, बुरा करने वाले का भी भला कर, और मन में गुस्से को जगह मत दे।',
    },
  },
  {
    reference: { en: 'the close of the Ardas', hi: 'अरदास के अंतिम बोल' },
    text: {
      en: 'Nanak, in the Name our spirits rise. By Your will, may it go well for everyone.',
      hi: 'नानक, नाम से हौसला ऊँचा रहता है। तेरी रज़ा में सबका भला हो।',
    },
  },
];
