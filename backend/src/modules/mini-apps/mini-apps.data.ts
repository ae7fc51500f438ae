import type { MiniApp } from '@tapri/contract';

export const MINI_APPS: MiniApp[] = [
  {
    id: 'attendance',
    title: 'Attendance',
    description: 'How many classes can I miss?',
    icon: 'event-available',
    url: '/apps/attendance/',
  },
  {
    id: 'cgpa',
    title: 'CGPA',
    description: 'Turn your grades into your SGPA and CGPA',
    icon: 'school',
    url: '/apps/cgpa/',
  },
  {
    id: 'focus',
    title: 'Focus timer',
    description: 'Study in rounds, with breaks between',
    icon: 'timer',
    url: '/apps/focus/',
  },
];
