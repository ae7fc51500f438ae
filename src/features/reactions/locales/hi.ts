import type { reactionsEn } from './en';

export const reactionsHi: typeof reactionsEn = {
  title: 'रिएक्शन',
  reactWith: '{{emoji}} से रिएक्ट करें',
  takeBack: 'अपना {{emoji}} हटाएँ',
  remove: 'हटाएँ',
  summary_one: '{{count}} रिएक्शन: {{emojis}}',
  summary_other: '{{count}} रिएक्शन: {{emojis}}',
  more: 'और इमोजी',
  groups: {
    smileys: 'स्माइली',
    people: 'लोग',
    nature: 'कुदरत',
    food: 'खाना',
    places: 'जगहें',
    activities: 'खेल-कूद',
    objects: 'चीज़ें',
    symbols: 'निशान',
    flags: 'झंडे',
  },
};
