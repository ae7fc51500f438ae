import type { SampleHandle } from '../testLogins';

/** A reply quotes the line before it. */
type Line = [minutesAgo: number, sender: SampleHandle, body: string, extra?: 'reply' | 'photo'];

export interface ChatScript {
  /** Only a group has one. */
  title?: string;
  lines: Line[];
}

export const CHAT_SCRIPTS: ChatScript[] = [
  {
    lines: [
      [1500, 'aarav', 'did you get the DBMS notes?'],
      [1490, 'meera', 'yes! sending tonight'],
      [15, 'meera', 'terrace right now', 'photo'],
      [14, 'meera', 'Church Street at 8?'],
      [11, 'aarav', "done, let's share an auto", 'reply'],
      [6, 'meera', 'leaving in 10'],
    ],
  },
  {
    lines: [
      [95, 'zoya', 'watch this first https://en.wikipedia.org/wiki/Dangal_(film)'],
      [90, 'aarav', 'See you at the metro gate'],
    ],
  },
  {
    lines: [
      [1700, 'rohan', 'चाय पीने चलें? ☕'],
      [1690, 'aarav', 'पाँच मिनट में आया'],
    ],
  },
  {
    title: 'Goa Plan 🌴',
    lines: [
      [300, 'aarav', 'exams end on the 22nd. Goa on the 23rd?'],
      [290, 'meera', 'IN. no questions', 'reply'],
      [280, 'rohan', 'बजट क्या है भाई'],
      [40, 'zoya', 'found a hostel in Anjuna, ₹600 a night'],
      [39, 'zoya', 'this is the view', 'photo'],
      [4, 'kabir', 'train or bus, decide na'],
    ],
  },
  {
    title: 'DBMS Lab B2',
    lines: [
      [3000, 'kabir', 'is the record due tomorrow??'],
      [2990, 'meera', 'Monday. breathe', 'reply'],
      [2980, 'aarav', 'library at 4, bring the ER diagram'],
    ],
  },
];
