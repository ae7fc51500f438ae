export const hindu = [
  {
    reference: 'Bhagavad Gita 2.47',
    text: 'The work is yours to do. What comes of it was never yours to hold.',
  },
  {
    reference: 'Bhagavad Gita 2.14',
    text: 'Cold and heat, joy and hurt: they arrive and they leave. Bear with them.',
  },
  {
    reference: 'Brihadaranyaka Upanishad 1.3.28',
    text: 'Take me out of the false into the true, out of the dark into light, out of death into what never dies.',
  },
  {
    reference: 'Bhagavad Gita 6.5',
    text: 'Lift yourself, and do not drag yourself down. You can be your own friend or your own enemy.',
  },
  {
    reference: 'Rig Veda 1.164.46',
    text: 'What is true is one. The wise have many names for it.',
  },
  {
    reference: 'Bhagavad Gita 6.26',
    text: 'Each time the restless mind wanders off, bring it home again.',
  },
  {
    reference: 'Katha Upanishad 1.3.14',
    text: 'Get up. Wake up. Find those who know, and learn from them.',
  },
  {
    reference: 'Bhagavad Gita 9.26',
    text: 'A leaf, a flower, a fruit, a little water: give it with love, and I receive it.',
  },
  {
    reference: 'the Gayatri Mantra, Rig Veda 3.62.10',
    text: 'We hold in mind the radiance of the divine sun. May it set our thoughts moving.',
  },
  {
    reference: 'Bhagavad Gita 3.35',
    text: "Your own path, walked with stumbles, is better than another's walked well.",
  },
  {
    reference: 'Isha Upanishad 1',
    text: "The Lord dwells in all that moves here. Enjoy it with open hands, and crave nobody's wealth.",
  },
  {
    reference: 'Bhagavad Gita 2.48',
    text: 'Act, and meet success and failure with the same face. That balance is yoga.',
  },
  {
    reference: 'Bhagavad Gita 12.13–14',
    text: 'Whoever hates no creature, and is friendly, kind and quick to forgive, is dear to me.',
  },
  {
    reference: 'Bhagavad Gita 6.19',
    text: 'A settled mind is like a lamp out of the wind: its flame stands still.',
  },
];
