import type { SampleHandle } from '../testLogins';
import { backpackPrice, printoutsSplit, rideToChurchStreet, type SampleCard } from './cards';

type Response = [by: SampleHandle, emojiOrPaid: string];

/** A reply quotes the line before it. */
type Extra = 'reply' | 'photo' | Response;
type Line = [minutesAgo: number, sender: SampleHandle, content: string | SampleCard, ...Extra[]];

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
      [15, 'meera', 'terrace right now', 'photo', ['aarav', '😍']],
      [14, 'meera', 'Church Street at 8?'],
      [11, 'aarav', "done, let's share an auto", 'reply'],
      [10, 'aarav', rideToChurchStreet, ['meera', '👍']],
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
      [
        300,
        'aarav',
        'exams end on the 22nd. Goa on the 23rd?',
        ['meera', '🔥'],
        ['zoya', '🔥'],
        ['kabir', '🎉'],
      ],
      [290, 'meera', 'IN. no questions', 'reply'],
      [280, 'rohan', 'बजट क्या है भाई'],
      [200, 'meera', backpackPrice],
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
      [2700, 'kabir', printoutsSplit, ['meera', 'paid']],
    ],
  },
];
