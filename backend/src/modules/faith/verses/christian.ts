export const christian = [
  {
    reference: 'Matthew 11:28',
    text: 'If you are worn out by all that you carry, come to me and rest.',
  },
  {
    reference: 'Psalm 23:1–3',
    text: 'The Lord shepherds me, and I have enough. He leads me to quiet water and revives my soul.',
  },
  {
    reference: 'Matthew 6:34',
    text: "Leave tomorrow's worries to tomorrow. Today has enough of its own.",
  },
  {
    reference: '1 Corinthians 13:4–5',
    text: 'Love waits, and love is gentle. It does not envy, show off or keep score.',
  },
  {
    reference: 'Isaiah 40:31',
    text: "Those who wait for the Lord find new strength, and rise as if on an eagle's wings.",
  },
  {
    reference: 'John 13:34',
    text: 'Love each other in the way that I have loved you.',
  },
  {
    reference: 'Micah 6:8',
    text: 'This is what the Lord asks: be fair, love mercy, and walk humbly beside your God.',
  },
  {
    reference: 'Philippians 4:6–7',
    text: 'Instead of worrying, tell God what you need and give thanks. His peace will watch over your heart.',
  },
  {
    reference: 'Luke 6:31',
    text: 'Treat people as you wish they would treat you.',
  },
  {
    reference: 'Lamentations 3:22–23',
    text: "The Lord's love never runs out. His mercy is fresh each morning.",
  },
  {
    reference: 'Matthew 5:9',
    text: 'Happy are those who make peace. God will call them his children.',
  },
  {
    reference: 'Psalm 119:105',
    text: 'Your word lights my next step and the road ahead.',
  },
  {
    reference: 'John 14:27',
    text: 'I leave you my own peace. Do not let your heart be shaken or afraid.',
  },
  {
    reference: 'Numbers 6:24–26',
    text: 'May the Lord bless you and guard you, look on you with kindness, and give you peace.',
  },
];
