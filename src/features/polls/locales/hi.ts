import type { pollsEn } from './en';

export const pollsHi: typeof pollsEn = {
  sent: 'पोल शुरू किया',
  start: 'पोल',
  new: 'नया पोल',
  question: 'सवाल',
  example: 'इस वीकेंड कहाँ चलें?',
  options: 'ऑप्शन',
  option: 'ऑप्शन {{number}}',
  multiple: 'एक से ज़्यादा जवाब चुनने दें',
  multipleHint: 'सबको दिखेगा कि किसने क्या चुना।',
  send: 'पोल भेजें',
  pickAny: 'एक या ज़्यादा चुनें',
  votes_one: '{{option}}, {{count}} वोट',
  votes_other: '{{option}}, {{count}} वोट',
  turnout: '{{everyone}} में से {{voted}} ने वोट किया',
  closedTurnout: 'बंद · {{voted}} ने वोट किया',
  closing: {
    label: 'पोल बंद करें',
    title: 'यह पोल बंद करें?',
    message: 'नतीजा दिखता रहेगा, पर अब कोई वोट नहीं कर पाएगा।',
  },
  vote: 'वोट करें',
};
