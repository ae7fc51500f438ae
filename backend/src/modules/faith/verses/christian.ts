export const christian = [
  {
    reference: { en: 'Matthew 11:28', hi: 'मत्ती 11:28' },
    text: {
      en: 'If you are worn out by all that you carry, come to me and rest.',
      hi: 'अगर तुम अपना बोझ उठाते-उठाते थक गए हो, तो मेरे पास आओ और आराम पाओ।',
    },
  },
  {
    reference: { en: 'Psalm 23:1–3', hi: 'भजन संहिता 23:1–3' },
    text: {
      en: 'The Lord shepherds me, and I have enough. He leads me to quiet water and revives my soul.',
      hi: 'प्रभु मेरा चरवाहा है, मेरे पास सब कुछ है। वह मुझे शांत जल तक ले जाता है और मुझमें नई जान भरता है।',
    },
  },
  {
    reference: { en: 'Matthew 6:34', hi: 'मत्ती 6:34' },
    text: {
      en: "Leave tomorrow's worries to tomorrow. Today has enough of its own.",
      hi: 'कल की चिंता कल पर छोड़ दो। आज के लिए आज की ही काफ़ी है।',
    },
  },
  {
    reference: { en: '1 Corinthians 13:4–5', hi: '1 कुरिन्थियों 13:4–5' },
    text: {
      en: 'Love waits, and love is gentle. It does not envy, show off or keep score.',
      hi: 'प्रेम धीरज रखता है, प्रेम कोमल है। वह न जलता है, न दिखावा करता है, न हिसाब रखता है।',
    },
  },
  {
    reference: { en: 'Isaiah 40:31', hi: 'यशायाह 40:31' },
    text: {
      en: "Those who wait for the Lord find new strength, and rise as if on an eagle's wings.",
      hi: 'जो प्रभु की राह देखते हैं, वे नई ताकत पाते हैं और मानो उकाब के पंखों पर ऊपर उठते हैं।',
    },
  },
  {
    reference: { en: 'John 13:34', hi: 'यूहन्ना 13:34' },
    text: {
      en: 'Love each other in the way that I have loved you.',
      hi: 'एक-दूसरे से वैसा ही प्रेम करो, जैसा मैंने तुमसे किया है।',
    },
  },
  {
    reference: { en: 'Micah 6:8', hi: 'मीका 6:8' },
    text: {
      en: 'This is what the Lord asks: be fair, love mercy, and walk humbly beside your God.',
      hi: 'प्रभु बस यही चाहता है: न्याय करो, दया से प्रेम रखो, और अपने परमेश्वर के साथ नम्रता से चलो।',
    },
  },
  {
    reference: { en: 'Philippians 4:6–7', hi: 'फिलिप्पियों 4:6–7' },
    text: {
      en: 'Instead of worrying, tell God what you need and give thanks. His peace will watch over your heart.',
      hi: 'चिंता करने के बजाय परमेश्वर को अपनी ज़रूरत बताओ और धन्यवाद दो। उसकी शांति तुम्हारे मन की रखवाली करेगी।',
    },
  },
  {
    reference: { en: 'Luke 6:31', hi: 'लूका 6:31' },
    text: {
      en: 'Treat people as you wish they would treat you.',
      hi: 'लोगों से वैसा ही बर्ताव करो, जैसा तुम उनसे चाहते हो।',
    },
  },
  {
    reference: { en: 'Lamentations 3:22–23', hi: 'विलापगीत 3:22–23' },
    text: {
      en: "The Lord's love never runs out. His mercy is fresh each morning.",
      hi: 'प्रभु का प्रेम कभी खत्म नहीं होता। उसकी दया हर सुबह नई होती है।',
    },
  },
  {
    reference: { en: 'Matthew 5:9', hi: 'मत्ती 5:9' },
    text: {
      en: 'Happy are those who make peace. God will call them his children.',
      hi: 'धन्य हैं मेल कराने वाले। परमेश्वर उन्हें अपनी संतान कहेगा।',
    },
  },
  {
    reference: { en: 'Psalm 119:105', hi: 'भजन संहिता 119:105' },
    text: {
      en: 'Your word lights my next step and the road ahead.',
      hi: 'तेरा वचन मेरे अगले कदम और आगे की राह को रोशन करता है।',
    },
  },
  {
    reference: { en: 'John 14:27', hi: 'यूहन्ना 14:27' },
    text: {
      en: 'I leave you my own peace. Do not let your heart be shaken or afraid.',
      hi: 'मैं तुम्हें अपनी शांति देकर जा रहा हूँ। अपने मन को न घबराने दो, न डरने दो।',
    },
  },
  {
    reference: { en: 'Numbers 6:24–26', hi: 'गिनती 6:24–26' },
    text: {
      en: 'May the Lord bless you and guard you, look on you with kindness, and give you peace.',
      hi: 'प्रभु तुम्हें आशीष दे, तुम्हारी रक्षा करे, तुम पर कृपा की नज़र रखे और तुम्हें शांति दे।',
    },
  },
];
