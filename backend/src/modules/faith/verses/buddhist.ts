export const buddhist = [
  {
    reference: { en: 'Dhammapada 5', hi: 'धम्मपद 5' },
    text: {
      en: 'Hate has never put an end to hate. Only letting go of hate does. This has always been so.',
      hi: 'बैर से बैर कभी नहीं मिटा। वह बैर छोड़ने से ही मिटता है। सदा से ऐसा ही है।',
    },
  },
  {
    reference: { en: 'Dhammapada 2', hi: 'धम्मपद 2' },
    text: {
      en: 'Speak and act with a clear heart, and happiness keeps beside you like your shadow.',
      hi: 'साफ़ मन से बोलो और काम करो, तो सुख परछाईं की तरह साथ चलता है।',
    },
  },
  {
    reference: { en: 'Dhammapada 122', hi: 'धम्मपद 122' },
    text: {
      en: 'Think no good deed too small. A pot fills one drop at a time.',
      hi: 'किसी भले काम को छोटा मत समझो। बूँद-बूँद से घड़ा भरता है।',
    },
  },
  {
    reference: { en: 'the Metta Sutta, Sutta Nipata 1.8', hi: 'मेत्त सुत्त, सुत्तनिपात 1.8' },
    text: {
      en: 'As a mother guards her only child, hold every living thing in a heart without limits.',
      hi: 'जैसे माँ अपने इकलौते बच्चे की रक्षा करती है, वैसे ही हर जीव के लिए मन में असीम प्रेम रखो।',
    },
  },
  {
    reference: { en: 'Dhammapada 81', hi: 'धम्मपद 81' },
    text: {
      en: 'Wind does not move a rock. Praise and blame do not move the wise.',
      hi: 'हवा चट्टान को नहीं हिलाती। तारीफ़ और निंदा ज्ञानी को नहीं डिगातीं।',
    },
  },
  {
    reference: { en: 'Dhammapada 50', hi: 'धम्मपद 50' },
    text: {
      en: 'Never mind the faults of others. Look at what you yourself have done and left undone.',
      hi: 'दूसरों के दोष रहने दो। देखो कि तुमने खुद क्या किया और क्या नहीं किया।',
    },
  },
  {
    reference: { en: 'Majjhima Nikaya 131', hi: 'मज्झिम निकाय 131' },
    text: {
      en: 'The past has gone and the future has not come. See clearly what is here.',
      hi: 'बीता समय जा चुका, और आने वाला अभी आया नहीं। जो सामने है, उसे साफ़ देखो।',
    },
  },
  {
    reference: { en: 'Dhammapada 103', hi: 'धम्मपद 103' },
    text: {
      en: 'To defeat a million in battle is less than to win over yourself.',
      hi: 'युद्ध में दस लाख को हराने से बड़ा है खुद को जीत लेना।',
    },
  },
  {
    reference: { en: 'Dhammapada 223', hi: 'धम्मपद 223' },
    text: {
      en: 'Meet anger with calm, harm with good, meanness with a gift, and lies with the truth.',
      hi: 'क्रोध को शांति से, बुराई को भलाई से, कंजूसी को दान से और झूठ को सच से जीतो।',
    },
  },
  {
    reference: { en: 'Dhammapada 204', hi: 'धम्मपद 204' },
    text: {
      en: 'Health is the best gain, contentment the best wealth, and someone you trust the best family.',
      hi: 'सेहत सबसे बड़ा लाभ है, संतोष सबसे बड़ा धन, और भरोसे का साथी सबसे सगा।',
    },
  },
  {
    reference: { en: 'Dhammapada 100', hi: 'धम्मपद 100' },
    text: {
      en: 'One word that brings peace is worth more than a thousand empty ones.',
      hi: 'शांति देने वाला एक शब्द हज़ार खोखले शब्दों से बढ़कर है।',
    },
  },
  {
    reference: { en: 'Dhammapada 129', hi: 'धम्मपद 129' },
    text: {
      en: 'Everyone flinches from a blow. See yourself in them, and hurt nobody.',
      hi: 'चोट से सब डरते हैं। उनमें खुद को देखो, और किसी को दुख मत दो।',
    },
  },
  {
    reference: { en: 'Dhammapada 276', hi: 'धम्मपद 276' },
    text: {
      en: 'The awakened can only point the way. The walking is up to you.',
      hi: 'बुद्ध बस राह दिखा सकते हैं। चलना तुम्हें खुद है।',
    },
  },
  {
    reference: { en: 'Dhammapada 183', hi: 'धम्मपद 183' },
    text: {
      en: 'Do no harm, grow in goodness, and clear your mind. All the Buddhas teach this.',
      hi: 'बुरा मत करो, भलाई बढ़ाओ और मन को साफ़ रखो। सभी बुद्ध यही सिखाते हैं।',
    },
  },
];
