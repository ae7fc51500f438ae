export const buddhist = [
  {
    reference: 'Dhammapada 5',
    text: 'Hate has never put an end to hate. Only letting go of hate does. This has always been so.',
  },
  {
    reference: 'Dhammapada 2',
    text: 'Speak and act with a clear heart, and happiness keeps beside you like your shadow.',
  },
  {
    reference: 'Dhammapada 122',
    text: 'Think no good deed too small. A pot fills one drop at a time.',
  },
  {
    reference: 'the Metta Sutta, Sutta Nipata 1.8',
    text: 'As a mother guards her only child, hold every living thing in a heart without limits.',
  },
  {
    reference: 'Dhammapada 81',
    text: 'Wind does not move a rock. Praise and blame do not move the wise.',
  },
  {
    reference: 'Dhammapada 50',
    text: 'Never mind the faults of others. Look at what you yourself have done and left undone.',
  },
  {
    reference: 'Majjhima Nikaya 131',
    text: 'The past has gone and the future has not come. See clearly what is here.',
  },
  {
    reference: 'Dhammapada 103',
    text: 'To win a thousand battles is less than to win over yourself.',
  },
  {
    reference: 'Dhammapada 223',
    text: 'Meet anger with calm, harm with good, meanness with a gift, and lies with the truth.',
  },
  {
    reference: 'Dhammapada 204',
    text: 'Health is the best gain, contentment the best wealth, and someone you trust the best family.',
  },
  {
    reference: 'Dhammapada 100',
    text: 'One word that brings peace is worth more than a thousand empty ones.',
  },
  {
    reference: 'Dhammapada 129',
    text: 'Everyone flinches from a blow. See yourself in them, and hurt nobody.',
  },
  {
    reference: 'Dhammapada 276',
    text: 'The awakened can only point the way. The walking is up to you.',
  },
  {
    reference: 'Dhammapada 183',
    text: 'Do no harm, grow in goodness, and clear your mind. All the Buddhas teach this.',
  },
];
