import { act, screen } from '@testing-library/react-native';

import { renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { MiniAppScreen } from './MiniAppScreen';
import { MiniAppsScreen } from './MiniAppsScreen';

const QUIZ = { title: 'Quiz', url: 'https://quiz.example/start' };

function openQuiz() {
  return renderAlone(MiniAppScreen, { params: QUIZ });
}

/** Does what the web view would, and returns the app's answer. */
async function fromPage(callback: string, input?: unknown) {
  const answer = await act(async () => screen.getByLabelText('Web page').props[callback](input));
  await wait();

  return answer;
}

test.each([
  ['/apps/quiz/', 'https://tapri.test/apps/quiz/'],
  [QUIZ.url, QUIZ.url],
])('the directory opens %s at its whole address', async (url, address) => {
  const app = { id: 'quiz', title: 'Quiz', description: 'Ten questions', icon: 'unheard-of', url };
  const server = aServer({ 'GET /mini-apps': aList([app]) });
  const { navigations } = await renderAlone(MiniAppsScreen, { server });

  await tap(/Quiz/);

  expect(navigations).toMatchObject([{ name: 'MiniApp', params: { title: 'Quiz', url: address } }]);
});

test('the bar shows whose page it is', async () => {
  await openQuiz();

  expect(screen.getByText('quiz.example')).toBeVisible();
});

test('a loading page shows its progress', async () => {
  await openQuiz();

  await fromPage('onProgress', 0.4);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a loaded page shows no progress', async () => {
  await openQuiz();

  await fromPage('onProgress', 1);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a link within the origin opens in place', async () => {
  await openQuiz();

  expect(await fromPage('mayOpen', 'https://quiz.example/2')).toBe(true);
});

test.each([
  ['https://quiz.example.other.example/', 'quiz.example.other.example'],
  ['https://quiz.example@other.example/', 'other.example'],
  ['https://other.example/@quiz.example', 'other.example'],
  ['http://quiz.example/', 'quiz.example'],
])('a link to %s asks first', async (link, host) => {
  const { device } = await openQuiz();

  expect(await fromPage('mayOpen', link)).toBe(false);

  expect(screen.getByText(`This link opens ${host} in your browser.`)).toBeOnTheScreen();
  expect(device.links.open).not.toHaveBeenCalled();
});

test("a link that the member agrees to opens in the phone's browser", async () => {
  const { device } = await openQuiz();
  await fromPage('mayOpen', 'https://other.example/');

  await tap('Open link');

  expect(device.links.open).toHaveBeenCalledWith('https://other.example/');
});

test.each(['intent://scan/#Intent;end', 'file:///notes.txt', 'no address'])(
  'a link to %s goes nowhere',
  async link => {
    await openQuiz();

    expect(await fromPage('mayOpen', link)).toBe(false);
    expect(screen.queryByText('Open link')).toBeNull();
  },
);

test('a page that reached another origin unasked is taken down', async () => {
  await openQuiz();

  await fromPage('onNavigate', { url: 'https://other.example/', canGoBack: true });

  expect(screen.queryByLabelText('Web page')).toBeNull();
});

test('the back button goes to the previous page', async () => {
  const { device } = await openQuiz();
  await fromPage('onNavigate', { url: 'https://quiz.example/2', canGoBack: true });

  await tap('Previous page');

  expect(device.WebView.goBack).toHaveBeenCalled();
});

test('a page that failed loads again on Retry', async () => {
  await openQuiz();
  await fromPage('onFail');

  await tap('Retry');

  expect(screen.getByLabelText('Web page')).toHaveProp('url', QUIZ.url);
});

describe('what a page saves', () => {
  const OURS = 'https://tapri.test/apps/attendance/';

  async function save(text, sender = 'https://tapri.test') {
    const { device } = await renderAlone(MiniAppScreen, { params: { title: 'Ours', url: OURS } });
    await act(async () => screen.getByLabelText('Web page').props.onSave(text, sender));
    await wait();
    screen.unmount();

    return device;
  }

  async function pageAt(url, device?) {
    await renderAlone(MiniAppScreen, { params: { title: 'Any', url }, device });

    return screen.getByLabelText('Web page').props;
  }

  test('comes back to it after a restart, in either language', async () => {
    const device = await save('a&b');

    expect((await pageAt(`${OURS}?lang=hi`, device)).url).toBe(`${OURS}?lang=hi#saved=a%26b`);
  });

  test('goes to no other page', async () => {
    const device = await save('mine');

    expect((await pageAt('https://tapri.test/apps/cgpa/', device)).url).not.toContain('mine');
  });

  test.each([
    ['is too long', 'x'.repeat(4097), undefined],
    ['comes from another site', 'theirs', 'https://quiz.example'],
  ])('is dropped if it %s', async (_why, text, sender) => {
    const device = await save(text, sender);

    expect((await pageAt(OURS, device)).url).toBe(OURS);
  });

  test("has no way in from someone else's page", async () => {
    expect((await pageAt('https://tapri.test.example/apps/attendance/')).onSave).toBeUndefined();
  });
});
