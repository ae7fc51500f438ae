import { findLinks } from './links';

test.each([
  [
    'see https://en.wikipedia.org/wiki/Dangal_(film)',
    'https://en.wikipedia.org/wiki/Dangal_(film)',
  ],
  ['(https://example.in/a).', 'https://example.in/a'],
  ['देखो https://example.in/a।', 'https://example.in/a'],
  ['write to asha@example.in', 'mailto:asha@example.in'],
])('the link in "%s" is %s', (text, url) => {
  expect([...findLinks(text).values()]).toEqual([url]);
});

test.each([
  ['4,000 @ signs', '@'.repeat(4000)],
  ['a script address', 'javascript:alert(1)'],
])('%s is plain text', (_name, text) => {
  expect(findLinks(text).size).toBe(0);
});
