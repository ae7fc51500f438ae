import { skyOf } from './sky';

test.each([
  ['clear', '07:00', true, 'dawn'],
  ['clear', '13:00', true, 'day'],
  ['clear', '23:00', false, 'night'],
  ['cloudy', '13:00', true, 'cloud'],
  ['rain', '13:00', true, 'rain'],
])('a %s sky at %s in India has its own colours', (condition, clock, is_day, gradient) => {
  const current = { condition, is_day, time: `2027-01-08T${clock}+05:30` };

  expect(skyOf({ current, utc_offset_s: 19_800 })).toBe(gradient);
});
