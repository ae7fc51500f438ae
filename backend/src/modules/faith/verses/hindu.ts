export const hindu = [
  {
    reference: { en: 'Bhagavad Gita 2.47', hi: 'भगवद्गीता 2.47' },
    text: {
      en: 'The work is yours to do. What comes of it was never yours to hold.',
      hi: 'कर्म करना तुम्हारे हाथ में है। उसका फल कभी तुम्हारे हाथ में नहीं था।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 2.14', hi: 'भगवद्गीता 2.14' },
    text: {
      en: 'Cold and heat, joy and hurt: they arrive and they leave. Bear with them.',
      hi: 'सर्दी और गर्मी, सुख और दुख: ये आते हैं और चले जाते हैं। इन्हें धीरज से सहो।',
    },
  },
  {
    reference: { en: 'Brihadaranyaka Upanishad 1.3.28', hi: 'बृहदारण्यक उपनिषद 1.3.28' },
    text: {
      en: 'Take me out of the false into the true, out of the dark into light, out of death into what never dies.',
      hi: 'मुझे असत्य से सत्य की ओर, अंधेरे से उजाले की ओर, मृत्यु से अमरता की ओर ले चलो।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 6.5', hi: 'भगवद्गीता 6.5' },
    text: {
      en: 'Lift yourself, and do not drag yourself down. You can be your own friend or your own enemy.',
      hi: 'खुद को ऊपर उठाओ, गिराओ मत। तुम ही अपने मित्र हो सकते हो, तुम ही अपने शत्रु।',
    },
  },
  {
    reference: { en: 'Rig Veda 1.164.46', hi: 'ऋग्वेद 1.164.46' },
    text: {
      en: 'That which is, is one. The wise have many names for it.',
      hi: 'जो है, वह एक है। ज्ञानी उसे कई नामों से पुकारते हैं।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 6.26', hi: 'भगवद्गीता 6.26' },
    text: {
      en: 'Each time the restless mind wanders off, bring it home again.',
      hi: 'चंचल मन जब-जब भटके, उसे फिर घर लौटा लाओ।',
    },
  },
  {
    reference: { en: 'Katha Upanishad 1.3.14', hi: 'कठोपनिषद 1.3.14' },
    text: {
      en: 'Get up. Wake up. Find those who know, and learn from them.',
      hi: 'उठो। जागो। जो जानते हैं उनके पास जाओ, और सीखो।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 9.26', hi: 'भगवद्गीता 9.26' },
    text: {
      en: 'A leaf, a flower, a fruit, a little water: give it with love, and I receive it.',
      hi: 'एक पत्ता, एक फूल, एक फल, थोड़ा-सा जल: प्रेम से दो, तो मैं उसे स्वीकार करता हूँ।',
    },
  },
  {
    reference: { en: 'the Gayatri Mantra, Rig Veda 3.62.10', hi: 'गायत्री मंत्र, ऋग्वेद 3.62.10' },
    text: {
      en: 'We hold in mind the radiance of the divine sun. May it set our thoughts moving.',
      hi: 'हम दिव्य सूर्य के तेज का ध्यान करते हैं। वह हमारी बुद्धि को प्रेरित करे।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 3.35', hi: 'भगवद्गीता 3.35' },
    text: {
      en: "Your own path, walked with stumbles, is better than another's walked well.",
      hi: 'अपनी राह पर लड़खड़ाकर चलना भी दूसरे की राह पर सधकर चलने से अच्छा है।',
    },
  },
  {
    reference: { en: 'Isha Upanishad 1', hi: 'ईशोपनिषद 1' },
    text: {
      en: "The Lord dwells in all that moves here. Enjoy it with open hands, and crave nobody's wealth.",
      hi: 'जगत में जो कुछ है, सबमें ईश्वर बसा है। त्याग के भाव से भोगो, और किसी के धन का लालच मत करो।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 2.48', hi: 'भगवद्गीता 2.48' },
    text: {
      en: 'Act, and meet success and failure with the same face. That balance is yoga.',
      hi: 'कर्म करो, और सफलता-असफलता में एक-से रहो। यही समता योग है।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 12.13–14', hi: 'भगवद्गीता 12.13–14' },
    text: {
      en: 'Whoever hates no creature, and is friendly, kind and quick to forgive, is dear to me.',
      hi: 'जो किसी जीव से द्वेष नहीं रखता, जो सबका मित्र, दयालु और क्षमाशील है, वह मुझे प्रिय है।',
    },
  },
  {
    reference: { en: 'Bhagavad Gita 6.19', hi: 'भगवद्गीता 6.19' },
    text: {
      en: 'A settled mind is like a lamp out of the wind: its flame stands still.',
      hi: 'टिका हुआ मन हवा से बचे दीये जैसा है: उसकी लौ नहीं काँपती।',
    },
  },
];
