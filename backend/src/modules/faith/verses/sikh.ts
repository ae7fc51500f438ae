export const sikh = [
  {
    reference: 'the Mool Mantar, Guru Granth Sahib, Ang 1',
    text: 'There is One, whose name is truth: the maker of all, who fears none and hates none.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 62',
    text: 'Truth stands above everything, and a truthful life stands above even that.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 6',
    text: 'Win over your own mind, and you have won the world.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 1299',
    text: 'I have no enemy and I know no stranger. I am at home with everyone.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 8',
    text: 'The air teaches us, water fathers us, and the wide earth is our mother.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 1245',
    text: 'Earn what you eat, and give some of it away. That is how the path is found.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 1349',
    text: 'The whole world rose from one light. Who, then, is good, and who is bad?',
  },
  {
    reference: 'Guru Granth Sahib, Ang 470',
    text: 'To be sweet and to be humble is the heart of every virtue.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 1427',
    text: 'Call that person wise who makes nobody afraid and is afraid of nobody.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 473',
    text: 'Even kings are born of a woman. How can anyone call her less?',
  },
  {
    reference: 'Guru Granth Sahib, Ang 441',
    text: 'My mind, you are made of the divine light. Know where you come from.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 611',
    text: 'We have one Father, and every one of us is His child.',
  },
  {
    reference: 'Guru Granth Sahib, Ang 1381–1382',
    text: 'Farid, do good to the one who wrongs you, and give anger no room in your heart.',
  },
  {
    reference: 'the close of the Ardas',
    text: 'Nanak, in the Name our spirits rise. By Your will, may it go well for everyone.',
  },
];
