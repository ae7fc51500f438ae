import { TEST_LOGINS } from '../../backend/dev/testLogins';
import { readInbox } from '../inbox';
import { SERVER_URL } from './serverUrl';

const CODES_SHOWN = 4;
const POLL_MS = 1000;

function showPairs(listId: string, pairs: [string, string][]): void {
  const list = document.getElementById(listId);

  // Drawing the same text again would drop a selection that is about to be copied.
  if (list?.textContent === pairs.flat().join('')) return;

  list?.replaceChildren(
    ...pairs.flatMap(([term, value]) => [
      Object.assign(document.createElement('dt'), { textContent: term }),
      Object.assign(document.createElement('dd'), { textContent: value }),
    ]),
  );
}

async function showCodes(): Promise<void> {
  const inbox = await readInbox(SERVER_URL).catch(() => []);

  showPairs(
    'codes',
    inbox.slice(0, CODES_SHOWN).map(({ to, text }) => [to, /\d+/.exec(text)?.[0] ?? text]),
  );
}

showPairs(
  'logins',
  Object.values(TEST_LOGINS).map(login => [login.display_name, login.identifier]),
);
setInterval(() => void showCodes(), POLL_MS);

for (const button of document.querySelectorAll('button')) {
  button.onclick = () => window.frames[0]?.postMessage(button.value);
}
