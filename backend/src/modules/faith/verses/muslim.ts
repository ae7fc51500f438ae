export const muslim = [
  {
    reference: 'Quran 94:5–6',
    text: 'Ease comes along with hardship. Be sure of it: ease comes along with hardship.',
  },
  {
    reference: 'Quran 2:286',
    text: 'Allah asks of no soul more than it can carry.',
  },
  {
    reference: 'Quran 13:28',
    text: 'It is in remembering Allah that hearts grow calm.',
  },
  {
    reference: 'Quran 20:114',
    text: 'My Lord, let me grow in knowledge.',
  },
  {
    reference: 'Quran 2:186',
    text: 'When My servants ask about Me, I am close. I answer whoever calls to Me.',
  },
  {
    reference: 'Quran 49:13',
    text: 'We made you peoples and tribes so that you would come to know each other.',
  },
  {
    reference: 'Quran 39:53',
    text: "However far you have gone wrong, never give up on Allah's mercy.",
  },
  {
    reference: 'Quran 41:34',
    text: 'Answer a wrong with something better, and an enemy may turn into a dear friend.',
  },
  {
    reference: 'Quran 2:153',
    text: 'Look for help in patience and in prayer. Allah stays with the patient.',
  },
  {
    reference: 'Quran 17:24',
    text: 'My Lord, be tender with my parents, who raised me when I was small.',
  },
  {
    reference: 'Quran 93:3–4',
    text: 'Your Lord has not left you, and is not displeased. What lies ahead is better for you than what came before.',
  },
  {
    reference: 'Quran 25:63',
    text: 'Those who serve the Most Merciful tread gently on the earth, and answer rudeness with peace.',
  },
  {
    reference: 'Quran 1:5–6',
    text: 'We worship only You, and turn only to You for help. Show us the straight way.',
  },
  {
    reference: 'Quran 2:201',
    text: 'Our Lord, grant us what is good in this life and in the next, and keep us from the Fire.',
  },
];
