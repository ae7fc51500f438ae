export const jain = [
  {
    reference: 'Tattvartha Sutra 5.21',
    text: 'Living beings are here to help one another.',
  },
  {
    reference: 'Khamemi Savve Jiva, from the Pratikramana',
    text: 'I forgive every being, and ask every being to forgive me. All are my friends, and none is my enemy.',
  },
  {
    reference: 'Uttaradhyayana Sutra 10.1',
    text: 'A life falls as a faded leaf does, when its days are done. Do not waste even a moment.',
  },
  {
    reference: 'Acharanga Sutra 1.2.3',
    text: 'Every creature loves its life, welcomes comfort and shrinks from pain.',
  },
  {
    reference: 'Dashavaikalika Sutra, chapter 8',
    text: 'Quiet your anger with calm, pride with gentleness, deceit with honesty, and greed with contentment.',
  },
  {
    reference: 'the Namokar Mantra',
    text: 'I bow to the victors and to the liberated, to the guides and the teachers, and to every monk and nun in the world.',
  },
  {
    reference: 'Uttaradhyayana Sutra 9.48',
    text: 'Mountains of gold would not be enough for the greedy. Wanting is as endless as the sky.',
  },
  {
    reference: 'Tattvartha Sutra 1.1',
    text: 'To see rightly, know rightly and live rightly: together these are the way to freedom.',
  },
  {
    reference: 'Dashavaikalika Sutra 4.10',
    text: 'Understanding comes first, and compassion follows it.',
  },
  {
    reference: 'Uttaradhyayana Sutra 20.37',
    text: 'You make your own sorrow and your own joy. You are your own friend and your own foe.',
  },
  {
    reference: 'Dashavaikalika Sutra 1.1',
    text: 'The greatest blessing is dharma: harming none, holding yourself in check, and living austerely.',
  },
  {
    reference: 'Tattvartha Sutra, chapter 7',
    text: 'Be a friend to all, glad for the good, tender to the suffering, and even-minded with the rude.',
  },
  {
    reference: 'Acharanga Sutra 1.4.1',
    text: 'Whatever breathes is not to be killed, ordered about, enslaved or tormented.',
  },
  {
    reference: 'Uttaradhyayana Sutra 9.34',
    text: 'One victory over yourself is greater than a million won in battle.',
  },
];
